import { useEffect, useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { givesFixes, useAccess } from "../../hooks/useAccess";
import { useIsShowing } from "../../hooks/useIsShowing";

/** Roughly where the driver is, at little cost to the battery. Never prompts. */
export function useRoughFix(isWanted) {
  const { location } = useDevice();
  const [access] = useAccess("location");
  const isWatching = useIsShowing() && isWanted && givesFixes(access);
  const [fix, setFix] = useState(null);

  useEffect(() => {
    if (isWatching) return location.watchRough(setFix);
  }, [isWatching, location]);

  return fix;
}
