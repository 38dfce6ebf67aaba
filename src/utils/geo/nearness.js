const EDGE_INNER = 0.75;
const EDGE_OUTER = 1.5;

/**
 * Where the driver stands against the circle of GPS error around the car:
 * "inside", "outside", or on the "edge", having just stepped out. It takes a
 * clear move to leave the edge, so that jitter cannot make the screen flicker.
 */
export function nextNearness(previous, distanceM, errorM) {
  const isInside = distanceM <= errorM;
  const isNearEdge =
    distanceM > errorM * EDGE_INNER && distanceM < errorM * EDGE_OUTER;
  const hasSteppedOut =
    previous === "edge" || (previous === "inside" && !isInside);

  if (hasSteppedOut && isNearEdge) return "edge";
  return isInside ? "inside" : "outside";
}
