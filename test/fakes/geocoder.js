export const ADDRESS = "1200 Harbor Blvd";

/** Answers after `delayMs`, with `address`, or with a refusal when that is null. */
export function createGeocoder(world, { appState, clock }) {
  const geocoder = {
    async reverse(lat, lng) {
      geocoder.asked.push({ lat, lng });
      const { address } = geocoder;
      await new Promise((resolve) => clock.after(geocoder.delayMs, resolve));

      if (!world.isOnline) throw new Error("The geocoder is unreachable.");
      if (!appState.isInFront()) throw new Error("Not in the background.");
      if (!address) throw new Error("The geocoder refused.");
      return { address };
    },

    address: ADDRESS,
    delayMs: 500,
    asked: [],
  };
  return geocoder;
}
