const SPOT_ENTRY_ROUTES = ["Save", "SpotDetail"];

/** How the watchers, which know no React, see and change the screen. */
export function createNavigator(navigationRef) {
  const openHome = () =>
    navigationRef.navigate("Tabs", { screen: "Home" }, { pop: true });

  return {
    openHome,
    /** Opens a route straight over Home, so that Back leads there. */
    open(name, params) {
      openHome();
      navigationRef.navigate(name, params);
    },
    isEnteringSpot: () =>
      navigationRef
        .getRootState()
        .routes.some(({ name }) => SPOT_ENTRY_ROUTES.includes(name)),
    isAskingAboutCar: () =>
      navigationRef.getCurrentRoute().params?.origin === "bluetooth",
    watch: (listener) => navigationRef.addListener("state", listener),
  };
}
