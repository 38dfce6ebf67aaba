// Imported by weight, or the bundle would carry all fourteen.
import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_800ExtraBold } from "@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const REGULAR = "AtkinsonRegular";
export const HEAVY = "AtkinsonHeavy";

export const fontFiles = {
  [REGULAR]: AtkinsonHyperlegibleNext_400Regular,
  [HEAVY]: AtkinsonHyperlegibleNext_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

export const textStyles = {
  display: { fontFamily: HEAVY, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: HEAVY, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: HEAVY, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: HEAVY, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: HEAVY, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  caption: {
    fontFamily: HEAVY,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
};
