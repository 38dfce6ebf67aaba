import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useIsShowing } from "../../hooks/useIsShowing";
import { SECOND } from "../../utils/time";

const PAUSE_MS = 5 * SECOND;

/** Tells a screen reader when `text` has changed, without chattering. */
export function useSpokenUpdates(text) {
  const { clock, system } = useDevice();
  const isShowing = useIsShowing();
  const latestText = useEffectEvent(() => text);

  useEffect(() => {
    if (!isShowing) return;
    let spoken = null;

    return clock.every(PAUSE_MS, () => {
      if (latestText() === spoken) return;
      spoken = latestText();
      system.announce(spoken);
    });
  }, [clock, isShowing, system]);
}
