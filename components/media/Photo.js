import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export default function Photo({ uri, label, fit = "contain" }) {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      // A copy in the disk cache could outlive a deleted photo.
      cachePolicy="memory"
      accessible={Boolean(label)}
      accessibilityRole="image"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
