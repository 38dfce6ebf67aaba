import packageJson from "../../package.json";
import { walkingLink } from "../../src/utils/geo/coordinates";
import { createSignal } from "./signal";

export function createSystem(world) {
  const handOver = async (text) => world.handedOver.push(text);

  const system = {
    appVersion: packageJson.version,
    openSettings: () => handOver("app settings"),
    share: handOver,
    openWalkingDirections: (place) => handOver(walkingLink(place)),
    announce: (text) => system.announced.push(text),
    keepAwake() {
      system.isKeptAwake = true;
      return () => {
        system.isKeptAwake = false;
      };
    },
    applyTheme({ theme }) {
      system.theme = theme;
    },
    hideSplash() {},

    announced: [],
    isKeptAwake: false,
    theme: "system",
  };
  return system;
}

export function createHaptics() {
  const felt = [];
  return {
    success: () => felt.push("success"),
    warning: () => felt.push("warning"),
    felt,
  };
}

export function createAppState() {
  const changes = createSignal();
  let isInFront = true;

  return {
    isInFront: () => isInFront,
    watch: changes.watch,
    setInFront(value) {
      isInFront = value;
      changes.send(value);
    },
  };
}

export function createNetwork(world) {
  const changes = createSignal();

  return {
    watch(listener) {
      // NetInfo's first answer is not immediate.
      Promise.resolve().then(() => changes.send(world.isOnline));
      return changes.watch(listener);
    },
    setOnline(isOnline) {
      world.isOnline = isOnline;
      changes.send(isOnline);
    },
  };
}
