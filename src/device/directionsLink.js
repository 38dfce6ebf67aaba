import { Platform } from "react-native";

import { formatCoordinates, walkingLink } from "../utils/geo/coordinates";

// Apple Maps changed the form of its links in iOS 18.4.
function hasNewAppleLinks() {
  const [major, minor] = Platform.Version.split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** The link that opens walking directions in the phone's own maps app. */
export function directionsLink(place) {
  if (Platform.OS === "android") return walkingLink(place);

  const destination = formatCoordinates(place);
  return hasNewAppleLinks()
    ? `https://maps.apple.com/directions?destination=${destination}&mode=walking`
    : `https://maps.apple.com/?daddr=${destination}&dirflg=w`;
}
