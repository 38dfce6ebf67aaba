import { wordCode } from "./garage/wordCode";
import { formatCoordinates, walkingLink } from "./geo/coordinates";
import { hasPosition, isWeak } from "./geo/position";
import { joinFilled } from "./text";

/** The address, hedged when the position is weak. Null when there is none. */
export function wordAddress(spot) {
  if (!spot.address) return null;
  return isWeak(spot) ? `Near ${spot.address}` : spot.address;
}

/** The address, or why there is none. */
export function wordPlace(spot) {
  if (!hasPosition(spot)) return "No position saved";
  if (spot.geocodeState === "pending") return "Address pending";
  return wordAddress(spot) ?? "No address found";
}

/** The text to share. Null when the spot has neither position nor code. */
export function wordShare(spot) {
  const code = wordCode(spot, " ");
  if (!hasPosition(spot)) return code ? `My car: ${code}` : null;

  const place = wordAddress(spot) ?? formatCoordinates(spot);
  return `My car: ${joinFilled([place, code], ", ")}\n${walkingLink(spot)}`;
}
