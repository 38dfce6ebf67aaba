import { Platform } from "react-native";

import { appState } from "../appState";
import { androidRadio } from "./androidRadio";
import { createIosRadio } from "./iosRadio";

/**
 * Each platform's radio keeps the chosen car's last disconnect until it is
 * taken, and notifies when the app is not in front. The link takes it as soon
 * as the app is.
 */
export function createCarLink() {
  const radio = Platform.OS === "android" ? androidRadio : createIosRadio();

  return {
    hearsAudioCars: radio.hearsAudioCars,
    listCars: radio.listCars,
    choose: radio.choose,

    watch({ onDisconnect, onReconnect }) {
      function deliverKeptDisconnect() {
        if (!appState.isInFront()) return;
        const disconnect = radio.takeDisconnect();
        if (disconnect) onDisconnect(disconnect);
      }

      const stopWatchingRadio = radio.watch({
        onDisconnectKept: deliverKeptDisconnect,
        onReconnect,
      });
      const stopWatchingAppState = appState.watch(deliverKeptDisconnect);
      deliverKeptDisconnect();

      return () => {
        stopWatchingRadio();
        stopWatchingAppState();
      };
    },
  };
}
