import Constants from "expo-constants";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { AccessibilityInfo, Appearance, Share } from "react-native";

import { directionsLink } from "./directionsLink";
import { ignoreFailure } from "./ignoreFailure";

// Android rejects these calls to the window once its activity is gone.
function keepAwake() {
  activateKeepAwakeAsync().catch(ignoreFailure);
  return () => {
    deactivateKeepAwake().catch(ignoreFailure);
  };
}

function applyTheme({ theme, backgroundColor }) {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  SystemUI.setBackgroundColorAsync(backgroundColor).catch(ignoreFailure);
}

export function createSystem() {
  SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig.version,
    openSettings: () => Linking.openSettings().catch(ignoreFailure),
    // Android drops Share's `url`, so a link travels inside the message.
    share: (text) => Share.share({ message: text }),
    openWalkingDirections: (place) => Linking.openURL(directionsLink(place)),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
    keepAwake,
    applyTheme,
    hideSplash: () => SplashScreen.hide(),
  };
}
