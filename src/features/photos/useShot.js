import { useEffect, useRef, useState } from "react";
import { useDevice } from "../../context/DeviceContext";

/** The shot under review. Its file goes when it is replaced or the screen closes. */
export function useShot() {
  const { photoFiles } = useDevice();
  const [shotUri, setShotUri] = useState(null);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (shotUri) photoFiles.discard(shotUri);
    };
  }, [photoFiles, shotUri]);

  function setShot(uri) {
    if (isOpen.current) setShotUri(uri);
    else photoFiles.discard(uri);
  }

  return [shotUri, setShot];
}
