/** "37.615223,-122.389977", with dots in every locale. */
export function formatCoordinates({ lat, lng }, separator = ",") {
  return lat.toFixed(6) + separator + lng.toFixed(6);
}

/** Opens walking directions on any phone, with no app or key. */
export function walkingLink(place) {
  const destination = encodeURIComponent(formatCoordinates(place));
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`;
}
