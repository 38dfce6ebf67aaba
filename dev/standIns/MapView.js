import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

const MARKER_SIZE = 64;
const STREETS = ["18%", "47%", "76%"];

/** Draws the markers in their true relative places, north up, on made-up streets. */
export default function MapView({ region, markers, line, bottomInset }) {
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const clearHeight = height - bottomInset;
  const span = Math.min(width, clearHeight);

  const toPoint = ({ lat, lng }) => ({
    left: width / 2 + ((lng - region.lng) / region.lngSpan) * span,
    top: clearHeight / 2 - ((lat - region.lat) / region.latSpan) * span,
  });

  return (
    <View
      style={[styles.map, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {STREETS.map((offset) => (
        <View key={offset} style={StyleSheet.absoluteFill}>
          <View
            style={[
              styles.avenue,
              { left: offset, backgroundColor: colors.road },
            ]}
          />
          <View
            style={[
              styles.street,
              { top: offset, backgroundColor: colors.road },
            ]}
          />
        </View>
      ))}
      {line && (
        <Line
          from={toPoint(line.from)}
          to={toPoint(line.to)}
          color={line.color}
        />
      )}
      {markers.map((marker) => (
        <View
          key={marker.id}
          accessible
          role="img"
          aria-label={marker.label}
          style={[styles.marker, toPoint(marker)]}
        >
          {marker.view}
        </View>
      ))}
    </View>
  );
}

function Line({ from, to, color }) {
  const across = to.left - from.left;
  const down = to.top - from.top;
  const shape = {
    width: Math.hypot(across, down),
    transform: [{ rotate: `${Math.atan2(down, across)}rad` }],
  };
  return <View style={[styles.line, from, shape, { borderColor: color }]} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  avenue: { position: "absolute", width: 14, height: "100%" },
  street: { position: "absolute", width: "100%", height: 14 },
  line: {
    position: "absolute",
    borderTopWidth: 3,
    borderStyle: "dashed",
    transformOrigin: "left",
  },
  marker: { position: "absolute", margin: -MARKER_SIZE / 2 },
});
