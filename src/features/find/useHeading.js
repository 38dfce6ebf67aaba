import { useEffect, useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useIsShowing } from "../../hooks/useIsShowing";
import { stopAll } from "../../services/watchState";
import { createHeadingSmoother } from "../../utils/geo/headingSmoother";

const TICK_MS = 100;

/** Where the phone points, in whole degrees. Null until a compass has spoken. */
export function useHeading() {
  const { clock, location } = useDevice();
  const isShowing = useIsShowing();
  const [heading, setHeading] = useState(null);

  useEffect(() => {
    if (!isShowing) return;
    const smooth = createHeadingSmoother();
    let latest = null;

    return stopAll([
      location.watchHeading((degrees) => {
        latest = degrees;
      }),
      // Android goes silent when the phone stops turning, so a clock drives it.
      clock.every(TICK_MS, () => {
        if (latest !== null) {
          setHeading(Math.round(smooth(latest, clock.now())));
        }
      }),
    ]);
  }, [clock, isShowing, location]);

  return heading;
}
