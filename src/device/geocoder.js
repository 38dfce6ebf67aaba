import * as Location from "expo-location";

import { joinFilled } from "../utils/text";

function streetLine({ street, streetNumber, name }) {
  if (street) return joinFilled([streetNumber, street], " ");
  // Android often gives the bare house number as the place's name.
  return name === streetNumber ? null : name;
}

function shortAddress(place) {
  const line = streetLine(place);
  const town = place.city || place.district || place.subregion || place.region;
  return line === town ? town : joinFilled([line, town], ", ");
}

export const geocoder = {
  async reverse(lat, lng) {
    const places = await Location.reverseGeocodeAsync({
      latitude: lat,
      longitude: lng,
    });
    const address = places.map(shortAddress).find(Boolean);
    if (!address) throw new Error("No address is known for this position.");
    return { address };
  },
};
