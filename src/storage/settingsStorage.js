import { isFlag, isText, oneOf, orNull, shape } from "./shapes";

const KEY = "settings";

const isCar = shape({
  deviceId: isText,
  name: isText,
  mode: oneOf(["off", "prompt", "auto"]),
});

const isSettings = shape({
  units: oneOf(["metric", "imperial"]),
  theme: oneOf(["system", "light", "dark"]),
  leadMin: oneOf([5, 10]),
  adConsent: isFlag,
  onboarded: isFlag,
  askedForExactAlarms: isFlag,
  car: orNull(isCar),
});

export const readSettings = (records) => records.read(KEY, isSettings);

export const writeSettings = (records, settings) =>
  records.overwrite(KEY, settings, isSettings);
