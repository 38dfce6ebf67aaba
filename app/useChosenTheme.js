import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { useDevice } from "../src/context/DeviceContext";
import { selectThemeChoice } from "../src/redux/settingsSlice";
import { darkTheme, lightTheme } from "../src/theme/themes";

/** The theme from Settings, which the keyboard and system dialogs follow too. */
export function useChosenTheme() {
  const { system } = useDevice();
  const choice = useSelector(selectThemeChoice);
  const phoneScheme = useColorScheme();
  const scheme = choice === "system" ? phoneScheme : choice;
  const theme = scheme === "dark" ? darkTheme : lightTheme;

  useEffect(() => {
    system.applyTheme({ theme: choice, backgroundColor: theme.colors.page });
  }, [choice, system, theme]);

  return theme;
}
