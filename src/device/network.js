import NetInfo from "@react-native-community/netinfo";

import { watchChanges } from "./watchChanges";

// An unknown state is null, and is worth a try.
const subscribe = (report) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));

export function createNetwork() {
  // Left on, NetInfo's reachability check polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return { watch: (listener) => watchChanges(subscribe, listener) };
}
