import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { DeviceProvider } from "../src/context/DeviceContext";
import { openStore } from "../src/services/launch";
import Root from "./Root";

/**
 * Returns the app's root component. The store is made out here because Android
 * can mount the root anew while the process, and its open storage, live on.
 */
export function createApp(device) {
  const store = openStore(device);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DeviceProvider device={device}>
            <Provider store={store}>
              <Root />
            </Provider>
          </DeviceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
