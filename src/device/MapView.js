import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMap, { Marker, Polyline } from "react-native-maps";

const CENTER = { x: 0.5, y: 0.5 };
const DASHES = [12, 10];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export default function MapView({ isDark, ...props }) {
  const scheme = isDark ? "dark" : "light";
  // Android reads the color scheme only when it creates the map.
  return <ThemedMap key={scheme} scheme={scheme} {...props} />;
}

function ThemedMap({ region, markers, line, scheme, mapStyle, bottomInset }) {
  const { lat, lng, latSpan, lngSpan } = region;
  const wantedRegion = useMemo(
    () => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: latSpan,
      longitudeDelta: lngSpan,
    }),
    [lat, lng, latSpan, lngSpan],
  );
  const [initialRegion] = useState(wantedRegion);
  const [isReady, setIsReady] = useState(false);
  const mapRef = useRef(null);

  useEffect(() => {
    // Android drops a move that is asked for before the map is ready.
    if (isReady) mapRef.current.animateToRegion(wantedRegion);
  }, [bottomInset, isReady, wantedRegion]);

  // Android crashes on padding that is set before the map is ready.
  const padding = isReady ? { ...NO_PADDING, bottom: bottomInset } : undefined;

  return (
    <NativeMap
      ref={mapRef}
      style={styles.map}
      initialRegion={initialRegion}
      mapPadding={padding}
      userInterfaceStyle={scheme}
      customMapStyle={mapStyle}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      {line && (
        <Polyline
          coordinates={[line.from, line.to].map(toCoordinate)}
          strokeColor={line.color}
          strokeWidth={3}
          lineDashPattern={DASHES}
          // With its default round cap, Android draws dots for dashes.
          lineCap="butt"
        />
      )}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={toCoordinate(marker)}
          anchor={CENTER}
          title={marker.label}
          zIndex={index}
        >
          {/* Android sizes the marker's bitmap by its first native child. */}
          <View collapsable={false} style={styles.marker}>
            {marker.view}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0 },
  marker: { width: 64, height: 64 },
});
