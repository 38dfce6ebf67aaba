import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";

import { ignoreFailure } from "./ignoreFailure";

const ITEMS = [
  {
    id: "park",
    title: "Park Here",
    icon: Platform.select({
      ios: "symbol:parkingsign",
      android: "shortcut_park",
    }),
  },
  {
    id: "find",
    title: "Find My Car",
    icon: Platform.select({
      ios: "symbol:location.north.fill",
      android: "shortcut_find",
    }),
  },
];

export function createShortcuts() {
  // `initial` never changes, so it is read once and not at each watch.
  let keptAction = QuickActions.initial;
  let watcher = null;

  function deliverKeptAction() {
    if (!keptAction || !watcher) return;
    const { id } = keptAction;
    keptAction = null;
    watcher(id);
  }

  // Never removed: a new Android activity sends its action before it mounts.
  QuickActions.addListener((action) => {
    keptAction = action;
    deliverKeptAction();
  });

  return {
    watch(listener) {
      // Android rejects without an activity, and keeps the items that it has.
      QuickActions.setItems(ITEMS).catch(ignoreFailure);
      watcher = listener;
      deliverKeptAction();

      return () => {
        if (watcher === listener) watcher = null;
      };
    },
  };
}
