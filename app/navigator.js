const SPOT_ENTRY_ROUTES = ["Save", "SpotDetail"];

export const goHome = (navigation) =>
  navigation.navigate("Tabs", { screen: "Home" }, { pop: true });

/** How the watchers, which know no React, see and change the screen. */
export function createNavigator(navigationRef) {
  return {
    openHome: () => goHome(navigationRef),
    /** Opens a route straight over Home, so that Back leads there. */
    open(name, params) {
      goHome(navigationRef);
      navigationRef.navigate(name, params);
    },
    isSpotEntryOpen: () =>
      navigationRef
        .getRootState()
        .routes.some(({ name }) => SPOT_ENTRY_ROUTES.includes(name)),
    isAskingAboutCar: () =>
      navigationRef.getCurrentRoute().params?.origin === "bluetooth",
    watch: (listener) => navigationRef.addListener("state", listener),
  };
}
