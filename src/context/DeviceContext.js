import { createContext, useContext } from "react";

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export const useDevice = () => useContext(DeviceContext);
