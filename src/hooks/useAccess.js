import { useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../context/DeviceContext";
import { askPermission } from "../services/phone";
import { SECOND } from "../utils/time";
import { useIsShowing } from "./useIsShowing";

/**
 * The permission of the "location" or "camera" adapter, null until it is
 * known, and a function that asks for it.
 */
export function useAccess(adapterName) {
  const dispatch = useDispatch();
  const { clock, [adapterName]: adapter } = useDevice();
  const isShowing = useIsShowing();
  const [access, setAccess] = useState(null);
  const [hasAsked, setHasAsked] = useState(false);
  const isOff = access === "off";

  // Read again on each return, as from the system's settings.
  useEffect(() => {
    if (!isShowing) return;
    const read = () => adapter.getAccess().then(setAccess);
    read();
    // Android's quick settings turn location on without the app ever leaving.
    if (isOff) return clock.every(SECOND, read);
  }, [adapter, clock, isOff, isShowing]);

  const requestAccess = useCallback(async () => {
    const answer = await dispatch(askPermission(adapterName));
    setAccess(answer);
    setHasAsked(true);
    return answer;
  }, [adapterName, dispatch]);

  // After one refusal Android would ask again, and so reports "unasked".
  const wasJustRefused = access === "unasked" && hasAsked;
  return [wasJustRefused ? "refused" : access, requestAccess];
}

export const givesFixes = (access) =>
  access === "precise" || access === "approximate";
