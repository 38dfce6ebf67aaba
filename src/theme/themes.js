import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";
import { darkColors, lightColors, scrim } from "./colors";
import { mapStyleFor } from "./mapStyle";
import { REGULAR } from "./type";

const buildTheme = (paperBase, navigationBase, colors) => ({
  ...paperBase,
  fonts: configureFonts({
    config: { fontFamily: REGULAR, fontWeight: "normal", letterSpacing: 0 },
  }),
  colors: {
    ...paperBase.colors,
    ...colors,
    background: colors.page,
    backdrop: scrim,
    onSurface: colors.heading,
    onSurfaceVariant: colors.muted,
    error: colors.tones.error.ink,
  },
  mapStyle: mapStyleFor(colors),
  navigation: {
    ...navigationBase,
    colors: {
      ...navigationBase.colors,
      primary: colors.link,
      background: colors.page,
      card: colors.surface,
      text: colors.heading,
      border: colors.hairline,
    },
  },
});

export const lightTheme = buildTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, DarkTheme, darkColors);
