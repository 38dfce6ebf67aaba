import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "../components/Icon";
import HistoryScreen from "../src/features/history/HistoryScreen";
import HomeScreen from "../src/features/home/HomeScreen";
import { HEAVY } from "../src/theme/type";
import ScreenBoundary from "./ScreenBoundary";

const Tab = createBottomTabNavigator();

const tabOptions = (label, icon) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ color, focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={color} />
  ),
});

export default function Tabs() {
  const { colors } = useTheme();

  return (
    <Tab.Navigator
      screenLayout={ScreenBoundary}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "beside-icon",
        tabBarLabelStyle: styles.label,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions("Home", "map-marker-radius")}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={tabOptions("History", "clock")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: HEAVY, fontSize: 14, fontWeight: "normal" },
});
