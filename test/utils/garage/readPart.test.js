import * as fc from "fast-check";
import { PARTS } from "../../../src/utils/garage/code";
import { readPart } from "../../../src/utils/garage/readPart";

test.each([
  ["level", "Level 3", "3"],
  ["level", "lvl 3", "3"],
  ["level", "lvl3", "3"],
  ["level", "L3", "3"],
  ["level", "Level: -2", "-2"],
  ["level", "level level 3", "3"],
  ["level", "level three", "3"],
  ["level", "3rd floor", "3"],
  ["level", "ground floor", "G"],
  ["level", "Daisy level", "Daisy"],
  ["level", "level 3 (west)", "3 (west)"],
  ["section", "row c", "C"],
  ["pillar", "#42", "42"],
  ["pillar", "bay no. 19", "19"],
])("drops the %s's own label from %j", (part, text, value) => {
  expect(readPart(part, text)).toBe(value);
});

test.each([
  ["level", "Level"],
  ["section", " row "],
  ["pillar", "#"],
])("gives nothing for the %s's label alone", (part, text) => {
  expect(readPart(part, text)).toBe("");
});

test.each([
  ["ground", "G"],
  ["roof", "Roof"],
  ["three", "3"],
  ["minus two", "-2"],
])("reads the level %j as a line does", (text, value) => {
  expect(readPart("level", text)).toBe(value);
});

test("keeps another part's label", () => {
  expect(readPart("level", "Bay 3")).toBe("Bay 3");
});

test.each(["c", "aa", "at", "f14", "f-14", "12a", "b2m"])(
  "upper-cases the short code %j",
  (text) => {
    expect(readPart("section", text)).toBe(text.toUpperCase());
  },
);

test.each([
  ["level", "Daisy"],
  ["level", "2.5"],
  ["level", "Levelland"],
  ["level", "+1"],
  ["level", "3?"],
  ["pillar", "Post Office"],
  ["level", "地下2階"],
  ["section", "Rowan"],
  ["section", "👨‍👩‍👧"],
  ["pillar", "009"],
  ["pillar", "L3"],
])("keeps the %s %j as typed", (part, text) => {
  expect(readPart(part, text)).toBe(text);
});

test("trims and collapses spaces", () => {
  expect(readPart("section", "  King \n Kong ")).toBe("King Kong");
});

test("never cuts a value that is over the limit", () => {
  const name = "Pirates of the Caribbean";
  expect(readPart("section", `section ${name}`)).toBe(name);
});

test("gives trimmed text for any text", () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(fc.constantFrom(...PARTS), anyText, (part, text) => {
      const value = readPart(part, text);
      expect(value).toBe(value.trim());
    }),
  );
});
