import * as Linking from "expo-linking";

import { appState } from "./appState";

const OWN_SCHEME = /^pillarmark:/i;

export const links = {
  watch(listener) {
    let isStopped = false;

    // expo-linking keeps the latest link, cold start or not, until it is
    // cleared. React Native's getInitialURL would repeat the first one forever.
    function deliverKeptLink() {
      const url = Linking.getLinkingURL();
      if (isStopped || !url) return;
      Linking.clearInitialURL();
      if (OWN_SCHEME.test(url)) listener(url);
    }

    const subscription = Linking.addEventListener("url", deliverKeptLink);
    // A link that creates a new Android activity sends no "url" event.
    const stopWatchingAppState = appState.watch(deliverKeptLink);
    deliverKeptLink();

    return () => {
      isStopped = true;
      subscription.remove();
      stopWatchingAppState();
    };
  },
};
