import { reverseGeocodeAsync } from "expo-location";

import { geocoder } from "../../src/device/geocoder";

jest.mock("expo-location", () => ({ reverseGeocodeAsync: jest.fn() }));

const NOWHERE = {
  name: null,
  streetNumber: null,
  street: null,
  district: null,
  city: null,
  subregion: null,
  region: null,
};
const OAKLAND = { ...NOWHERE, city: "Oakland", region: "CA" };

test.each([
  [
    "1200 Harbor Blvd, Oakland",
    { ...OAKLAND, streetNumber: "1200", street: "Harbor Blvd" },
  ],
  ["Harbor Blvd, Oakland", { ...OAKLAND, street: "Harbor Blvd" }],
  ["Terminal 2, Oakland", { ...OAKLAND, name: "Terminal 2" }],
  ["Inyo County", { ...NOWHERE, subregion: "Inyo County", region: "CA" }],
])("the known parts of a place join into %p", async (address, place) => {
  reverseGeocodeAsync.mockResolvedValue([place]);
  expect(await geocoder.reverse(37.7, -122.2)).toEqual({ address });
});

test.each([
  ["a bare house number", { name: "1200", streetNumber: "1200" }],
  ["the town again", { name: "Oakland" }],
])("a name that is %s is left out", async (kind, parts) => {
  reverseGeocodeAsync.mockResolvedValue([{ ...OAKLAND, ...parts }]);
  expect(await geocoder.reverse(37.7, -122.2)).toEqual({ address: "Oakland" });
});

test.each([
  ["no place", []],
  ["a place with no parts", [NOWHERE]],
])("an answer of %s rejects", async (kind, places) => {
  reverseGeocodeAsync.mockResolvedValue(places);
  await expect(geocoder.reverse(0, 0)).rejects.toThrow("No address");
});

test("a failed lookup rejects", async () => {
  reverseGeocodeAsync.mockRejectedValue(new Error("Geocoder is not running"));
  await expect(geocoder.reverse(37.7, -122.2)).rejects.toThrow("not running");
});
