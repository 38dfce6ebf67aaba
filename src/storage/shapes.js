// Plain checks for stored records. Yup is too slow for years of History.

export const isText = (value) => typeof value === "string";

export const isFlag = (value) => typeof value === "boolean";

export const isNumber = Number.isFinite;

export const isTime = (value) => isText(value) && isNumber(Date.parse(value));

export const oneOf = (choices) => (value) => choices.includes(value);

export const orNull = (check) => (value) => value === null || check(value);

export const listOf = (check) => (value) =>
  Array.isArray(value) && value.every(check);

export function shape(checks) {
  const fields = Object.keys(checks);
  return (value) =>
    Boolean(value) && fields.every((field) => checks[field](value[field]));
}
