/** What keeps location from working, by access, and the way out of each. */
export const locationProblems = ({ location, system }) => ({
  refused: {
    icon: "map-marker-off-outline",
    title: "Location isn't allowed",
    remedy: "Allow location for Pillarmark in your phone's settings.",
    action: { label: "Open settings", onPress: () => system.openSettings() },
  },
  off: {
    icon: "crosshairs-off",
    title: "Location is turned off",
    remedy: "Turn on location services in your phone's settings.",
    action: { label: "Turn it on", onPress: () => location.turnOn() },
  },
  approximate: {
    icon: "map-marker-question-outline",
    title: "Precise location is off",
    remedy:
      "Positions can be blocks off. Turn on precise location in your phone's settings.",
    action: { label: "Open settings", onPress: () => system.openSettings() },
  },
});
