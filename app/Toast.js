import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Banner from "../components/Banner";
import { useDevice } from "../src/context/DeviceContext";
import { selectToast, toastHidden } from "../src/redux/toastSlice";
import { space, TOUCH_TARGET } from "../src/theme/sizes";
import { SECOND } from "../src/utils/time";

const TONES = {
  success: { icon: "check-circle-outline", showMs: 2 * SECOND },
  warning: { icon: "alert-outline", showMs: 3 * SECOND },
  error: { icon: "alert-circle-outline", showMs: 8 * SECOND },
};

/** Lies over the header and lets taps through, so it never blocks a key. */
export default function Toast() {
  const dispatch = useDispatch();
  const { clock, system } = useDevice();
  const { top } = useSafeAreaInsets();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return;
    system.announce(toast.message);
    return clock.after(TONES[toast.tone].showMs, () => dispatch(toastHidden()));
  }, [clock, dispatch, system, toast]);

  if (!toast) return null;
  return (
    <Portal>
      <View style={[styles.toast, { top: top + space.xs }]}>
        <Banner
          {...toast}
          icon={TONES[toast.tone].icon}
          style={styles.banner}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    pointerEvents: "none",
  },
  banner: { minHeight: TOUCH_TARGET },
});
