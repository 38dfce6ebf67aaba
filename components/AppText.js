import { Text } from "react-native";
import { useTheme } from "react-native-paper";
import { textStyles } from "../src/theme/type";

const QUIET_INKS = { body: "body", detail: "muted", caption: "muted" };

export default function AppText({ kind = "body", color, style, ...props }) {
  const { colors } = useTheme();
  const ink = color ?? colors[QUIET_INKS[kind] ?? "heading"];
  return <Text style={[textStyles[kind], { color: ink }, style]} {...props} />;
}
