import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { PaperProvider } from "react-native-paper";
import { useStore } from "react-redux";
import { useDevice } from "../src/context/DeviceContext";
import { startEntrances } from "../src/services/entrances";
import { startWatchers } from "../src/services/launch";
import { stopAll } from "../src/services/watchState";
import { fontFiles } from "../src/theme/type";
import { createNavigator } from "./navigator";
import RootStack from "./RootStack";
import Toast from "./Toast";
import { useChosenTheme } from "./useChosenTheme";

export default function Root() {
  const device = useDevice();
  const store = useStore();
  const theme = useChosenTheme();
  const navigationRef = useNavigationContainerRef();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isHomeShowing, setIsHomeShowing] = useState(false);

  useEffect(() => {
    if (!isHomeShowing) return;
    device.system.hideSplash();
    return stopAll([
      startWatchers(store, device),
      startEntrances(store, device, createNavigator(navigationRef)),
    ]);
  }, [device, isHomeShowing, navigationRef, store]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <NavigationContainer
        ref={navigationRef}
        theme={theme.navigation}
        onReady={() => setIsHomeShowing(true)}
      >
        <RootStack />
      </NavigationContainer>
      <Toast />
    </PaperProvider>
  );
}
