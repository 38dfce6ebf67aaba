const { expect, test } = require("@playwright/test");

test("a new driver parks, reloads, walks away and follows the arrow back", async ({
  page,
}) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error));
  const find = (role, name) => page.getByRole(role, { name, exact: true });

  async function tap(...names) {
    for (const name of names) await find("button", name).click();
  }

  await page.goto("/");
  await tap("Park Here", "Continue", "3", "C", "4", "2");
  await expect(page.getByText("Position saved, ±6 m.")).toBeVisible();

  await page.reload();
  await expect(find("img", "Level 3, section C, pillar 42.")).toBeVisible();

  await tap("Walk away", "Walk away", "Find My Car");
  await expect(find("img", "1 o'clock, 100 meters")).toBeVisible();
  await tap("Turn");
  await expect(find("img", "12 o'clock, 100 meters")).toBeVisible();
  await tap("Walk back", "Walk back");
  await expect(find("heading", "You're close")).toBeVisible();

  await tap("I found it");
  await expect(find("heading", "No car saved yet")).toBeVisible();
  expect(errors).toEqual([]);
});
