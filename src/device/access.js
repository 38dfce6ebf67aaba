/**
 * Reads an Expo permission response. Android can say "denied" while it would
 * still show its question, so only `canAskAgain` tells the two apart.
 */
export function accessBeforeAsking({ status, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain ? "unasked" : "refused";
}

export function accessAfterAsking({ status }) {
  return status === "granted" ? "granted" : "refused";
}
