import { useTheme } from "react-native-paper";
import { useDevice } from "../../src/context/DeviceContext";
import { tagColors } from "../../src/theme/colors";
import { mapRegion } from "../../src/utils/geo/mapRegion";
import MapPin from "./MapPin";

const driverMarker = ({ lat, lng }) => ({
  id: "driver",
  label: "You",
  lat,
  lng,
  view: <MapPin />,
});

const carMarker = ({ lat, lng, colorTag }) => ({
  // Android draws a marker once, so a new color needs a new id.
  id: `car-${colorTag}`,
  label: "Your car",
  lat,
  lng,
  view: <MapPin icon="car" paint={tagColors[colorTag]} />,
});

/** The driver and the car on the phone's map. One of them may be null. */
export default function SpotMap({ driver, car, bottomInset }) {
  const { MapView } = useDevice();
  const { colors, dark, mapStyle } = useTheme();

  return (
    <MapView
      region={mapRegion(driver, car)}
      markers={[driver && driverMarker(driver), car && carMarker(car)].filter(
        Boolean,
      )}
      line={driver && car && { from: driver, to: car, color: colors.primary }}
      isDark={dark}
      mapStyle={mapStyle}
      bottomInset={bottomInset}
    />
  );
}
