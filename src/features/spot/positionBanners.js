import { formatAccuracy } from "../../utils/formatDistance";
import { hasCode } from "../../utils/garage/code";
import { hasPosition, isWeak } from "../../utils/geo/position";

const ASK_FOR_CODE = "Add the level, section and a pillar photo.";

export const WEAK_BANNER = {
  tone: "warning",
  icon: "signal-off",
  message: `Weak GPS. ${ASK_FOR_CODE}`,
};

export function locatingBanner(spot, units) {
  const progress = hasPosition(spot)
    ? `Locating, ${formatAccuracy(spot, units)}`
    : "Locating";
  return {
    tone: "info",
    icon: "crosshairs-gps",
    message: `${progress}. Stay by the car until it buzzes.`,
  };
}

export function settledBanner(spot, units) {
  if (!hasPosition(spot)) {
    return { ...WEAK_BANNER, message: `No GPS. ${ASK_FOR_CODE}` };
  }
  if (isWeak(spot)) return WEAK_BANNER;

  const saved = `Position saved, ${formatAccuracy(spot, units)}.`;
  return {
    tone: "success",
    icon: "check-circle-outline",
    message: hasCode(spot) ? saved : `${saved} In a garage? Add its code too.`,
  };
}
