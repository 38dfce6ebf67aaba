import * as fc from "fast-check";
import { LIMITS, PARTS } from "../../../src/utils/garage/code";
import { keyRows, padForLevel } from "../../../src/utils/garage/keypads";
import { LABELS } from "../../../src/utils/garage/line/tables/labels";
import { cursorAt, pressKey } from "../../../src/utils/garage/pressKey";
import { readGarageLine } from "../../../src/utils/garage/readGarageLine";
import { speakCode, wordCode } from "../../../src/utils/garage/wordCode";
import { countCharacters } from "../../../src/utils/text";
import { CODE_LINES, NOT_CODE_LINES } from "../../fixtures/garageLines";

const forAll = (...property) =>
  fc.assert(fc.property(...property), { numRuns: 300 });

const examples = [
  ...Object.values(CODE_LINES)
    .flat()
    .map(([line]) => line),
  ...NOT_CODE_LINES,
];

/** Random characters seldom spell a label, so real words are shuffled too. */
const shuffledLine = fc
  .array(
    fc.tuple(
      fc.constantFrom(...examples.flatMap((line) => line.split(" "))),
      fc.constantFrom(" ", " ", " ", ", ", "-", "/", ""),
    ),
    { maxLength: 60, size: "max" },
  )
  .map((words) => words.flat().join(""));

const halfTypedLine = fc
  .tuple(fc.constantFrom(...examples), fc.nat(40))
  .map(([line, length]) => line.slice(0, length));

const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: LIMITS.line, size: "max" }),
  fc.string({ unit: "grapheme-ascii" }),
  shuffledLine,
  halfTypedLine,
);

describe("any text", () => {
  test("has one to four readings", () => {
    forAll(anyText, (text) => {
      expect([1, 2, 3, 4]).toContain(readGarageLine(text).length);
    });
  });

  test("has no two readings with the same code", () => {
    forAll(anyText, (text) => {
      const codes = readGarageLine(text).map(speakCode);
      expect(codes).toEqual([...new Set(codes)]);
    });
  });

  test("fills only a spot's fields, and none with a blank", () => {
    forAll(anyText, (text) => {
      for (const [field, value] of readGarageLine(text).flatMap(
        Object.entries,
      )) {
        expect([...PARTS, "colorTag", "note"]).toContain(field);
        expect(value.trim()).not.toBe("");
      }
    });
  });

  test("is read within the limits", () => {
    forAll(anyText, (text) => {
      for (const reading of readGarageLine(text)) {
        for (const field of [...PARTS, "note"]) {
          expect(countCharacters(reading[field] ?? "")).toBeLessThanOrEqual(
            LIMITS[field],
          );
        }
      }
    });
  });
});

describe("a code entered on the keys", () => {
  /** Each tap picks one of the keys then on show, but never the keyboard. */
  function enterCode(levelPad, taps) {
    const code = {};
    let cursor = cursorAt("level");
    for (const tap of taps) {
      const keys = keyRows(cursor, levelPad)
        .flat()
        .filter((key) => key.pad !== "keyboard");
      const result = pressKey(
        keys[tap % keys.length],
        code[cursor.part] ?? "",
        cursor,
      );
      code[cursor.part] = result.value || undefined;
      cursor = result.cursor;
    }
    return code;
  }

  const anyLevelPad = fc.constantFrom(
    ...["1", "B1", "P1", "-1"].map(padForLevel),
  );
  const anyTaps = fc.array(fc.nat(), { maxLength: LIMITS.pillar, size: "max" });

  test.each([" • ", " "])(
    "reads back as itself when joined by %j",
    (separator) => {
      forAll(anyLevelPad, anyTaps, (levelPad, taps) => {
        const code = enterCode(levelPad, taps);
        expect(readGarageLine(wordCode(code, separator))[0]).toEqual(code);
      });
    },
  );

  test("reads back as itself when its letters spell words", () => {
    const word = fc.constantFrom(
      ...examples
        .join(" ")
        .toUpperCase()
        .match(/[A-Z\d]+/g),
    );
    forAll(fc.record({ level: word, section: word, pillar: word }), (code) => {
      expect(readGarageLine(wordCode(code))[0]).toEqual(code);
    });
  });
});

describe("labelled parts", () => {
  const value = fc.stringMatching(/^([A-Z]|[A-Z]?[0-9]{1,3})$/);
  const labelled = (part) =>
    fc.record({
      part: fc.constant(part),
      label: fc.constantFrom(...LABELS[part]),
      value,
    });
  const phrases = fc
    .shuffledSubarray(PARTS, { minLength: 1 })
    .chain((parts) => fc.tuple(...parts.map(labelled)));
  const lineOf = (list) =>
    list.map((each) => `${each.label} ${each.value}`).join(" ");
  const codeOf = (list) =>
    Object.fromEntries(list.map((each) => [each.part, each.value]));

  test("are read in any order and under any of their labels", () => {
    forAll(phrases, (list) => {
      expect(readGarageLine(lineOf(list))[0]).toEqual(codeOf(list));
    });
  });

  test("are read alike in upper and lower case", () => {
    forAll(phrases.map(lineOf), (line) => {
      expect(readGarageLine(line.toUpperCase())).toEqual(
        readGarageLine(line.toLowerCase()),
      );
    });
  });

  test("leave a remark after them whole", () => {
    const remark = fc.constantFrom(
      "near a lift",
      "terminal 2",
      "for 2 hours",
      "by gate B12",
    );
    forAll(phrases, remark, (list, note) => {
      const [reading] = readGarageLine(`${lineOf(list)} ${note}`);
      expect(reading).toEqual({ ...codeOf(list), note });
    });
  });
});
