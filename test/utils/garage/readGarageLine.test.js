import { LIMITS } from "../../../src/utils/garage/code";
import {
  CUT_MARK,
  readGarageLine,
} from "../../../src/utils/garage/readGarageLine";
import { CODE_LINES, NOT_CODE_LINES } from "../../fixtures/garageLines";

const firstReading = (text) => readGarageLine(text)[0];

describe.each(Object.entries(CODE_LINES))("%s lines", (_, examples) => {
  test.each(examples)("reads %j", (text, reading) => {
    expect(firstReading(text)).toStrictEqual(reading);
  });
});

describe("lines that are not a code", () => {
  test.each(NOT_CODE_LINES)("reads %j only as a note", (text) => {
    expect(readGarageLine(text)).toStrictEqual([{ note: text }]);
  });

  test.each(["", "  \n", "\ufffc", "..."])("reads %j as nothing", (text) => {
    expect(readGarageLine(text)).toStrictEqual([{}]);
  });
});

describe("other readings", () => {
  test.each([
    ["B2", [{ level: "B2" }, { section: "B", pillar: "2" }, { pillar: "B2" }]],
    ["3F", [{ level: "3" }, { level: "3", section: "F" }, { level: "3F" }]],
    ["P3", [{ level: "P3" }, { note: "P3" }, { pillar: "3" }]],
    ["3", [{ level: "3" }, { pillar: "3" }, { section: "3" }]],
    ["level 4B", [{ level: "4B" }, { level: "4", section: "B" }]],
    ["Level - 2", [{ level: "2" }, { level: "-2" }]],
  ])("are offered for %j, likeliest first", (text, readings) => {
    expect(readGarageLine(text)).toStrictEqual(readings);
  });

  test.each(["level 3 row C pillar 42", "B1 A 009", "level 4B row C"])(
    "are not offered for %j, whose other words rule them out",
    (text) => {
      expect(readGarageLine(text)).toHaveLength(1);
    },
  );
});

describe("a value in capitals", () => {
  test("is taken to the letter in the app's own wording", () => {
    expect(firstReading("Level TWO • Sec AT")).toStrictEqual({
      level: "TWO",
      section: "AT",
    });
  });

  test("is read for its meaning in any other", () => {
    expect(firstReading("LEVEL TWO")).toStrictEqual({ level: "2" });
  });
});

describe("the note", () => {
  test.each([
    "Near THE lifts",
    "👨‍👩‍👧 ❤️",
    "エレベーターの近く",
    "کنار پله‌ها ۲",
    "by the exit (north)",
    "constructor",
  ])("keeps %j as typed", (note) => {
    expect(firstReading(`level 3 ${note}`)).toEqual({ level: "3", note });
  });

  test("is whole at exactly its limit", () => {
    const note = "x".repeat(LIMITS.note);
    expect(firstReading(`level 3 ${note}`).note).toBe(note);
  });

  test("is cut after the last word that fits", () => {
    const { note } = firstReading("elevators ".repeat(25));
    expect(note).toBe("elevators ".repeat(19) + CUT_MARK);
  });

  test("is only the mark when not even its first word fits", () => {
    expect(firstReading("👍🏽".repeat(101)).note).toBe(CUT_MARK);
  });

  test("does not cost the code after it when it is cut", () => {
    const reading = firstReading(`${"elevators ".repeat(25)}level 3`);
    expect(reading.level).toBe("3");
  });
});
