import { string } from "yup";
import { fitsLimit, LIMITS } from "./code";
import { readPart } from "./readPart";

export const limitMessage = (name) =>
  `The ${name} holds up to ${LIMITS[name]} characters.`;

export const textSchema = (name) =>
  string().test(
    "fits",
    `${limitMessage(name)} Shorten it to store it.`,
    (text = "") => fitsLimit(name, text),
  );

/** Measures what would be stored, so a typed "Level " does not count. */
export const partSchema = (part) =>
  textSchema(part).transform((text) => readPart(part, text));
