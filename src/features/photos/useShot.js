import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { discardShot } from "../../services/photos";

/** The shot under review. Its file goes when it is replaced or the screen closes. */
export function useShot() {
  const dispatch = useDispatch();
  const [shotUri, setShotUri] = useState(null);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (shotUri) dispatch(discardShot(shotUri));
    };
  }, [dispatch, shotUri]);

  function setShot(uri) {
    if (isOpen.current) setShotUri(uri);
    else dispatch(discardShot(uri));
  }

  return [shotUri, setShot];
}
