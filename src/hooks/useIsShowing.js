import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectIsInFront } from "../redux/phoneSlice";

/** Whether the driver can see this screen. Watches and timers run only then. */
export function useIsShowing() {
  const isFocused = useIsFocused();
  const isInFront = useSelector(selectIsInFront);
  return isFocused && isInFront;
}
