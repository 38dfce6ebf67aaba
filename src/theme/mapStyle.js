const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** A high-contrast Google Maps style: plain land, outlined roads, bold names. */
export const mapStyleFor = (colors) => [
  paint("all", "geometry", colors.land),
  paint("all", "labels.text.fill", colors.heading),
  paint("all", "labels.text.stroke", colors.page),
  paint("landscape.man_made", "geometry.stroke", colors.outline),
  paint("road", "geometry.fill", colors.road),
  paint("road", "geometry.stroke", colors.outline),
  paint("water", "geometry", colors.water),
];
