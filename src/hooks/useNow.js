import { useEffect, useReducer } from "react";
import { useDevice } from "../context/DeviceContext";
import { useIsShowing } from "./useIsShowing";

/** The time. Renders again every `intervalMs` while the screen is showing. */
export function useNow(intervalMs) {
  const { clock } = useDevice();
  const isShowing = useIsShowing();
  const [, tick] = useReducer((ticks) => ticks + 1, 0);

  useEffect(() => {
    if (isShowing) return clock.every(intervalMs, tick);
  }, [clock, intervalMs, isShowing]);

  return clock.now();
}
