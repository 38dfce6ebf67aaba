import { createNativeStackNavigator } from "@react-navigation/native-stack";
import FindScreen from "../src/features/find/FindScreen";
import PastSpotScreen from "../src/features/history/PastSpotScreen";
import CameraScreen from "../src/features/photos/CameraScreen";
import PhotoScreen from "../src/features/photos/PhotoScreen";
import SaveScreen from "../src/features/save/SaveScreen";
import CarScreen from "../src/features/settings/CarScreen";
import SettingsScreen from "../src/features/settings/SettingsScreen";
import SpotDetailScreen from "../src/features/spot/SpotDetailScreen";
import ScreenBoundary from "./ScreenBoundary";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

export default function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenBoundary}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Save"
        component={SaveScreen}
        options={{ animation: "none" }}
      />
      <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
      <Stack.Screen name="Find" component={FindScreen} />
      <Stack.Screen name="PastSpot" component={PastSpotScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Car" component={CarScreen} />
    </Stack.Navigator>
  );
}
