import { ErrorBoundary } from "react-error-boundary";
import SpotMap from "../../../components/maps/SpotMap";
import { useDevice } from "../../context/DeviceContext";
import { hasPosition } from "../../utils/geo/position";
import PlainPanel from "./PlainPanel";
import { useRoughFix } from "./useRoughFix";

/** The map, or a plain panel when there is no map or nothing to put on it. */
export default function HomeMap({ spot, bottomInset }) {
  const hasMap = Boolean(useDevice().MapView);
  const driver = useRoughFix(hasMap);
  const car = spot && hasPosition(spot) ? spot : null;
  const panel = <PlainPanel spot={spot} bottomInset={bottomInset} />;

  if (!hasMap || !(driver || car)) return panel;
  return (
    <ErrorBoundary fallback={panel}>
      <SpotMap driver={driver} car={car} bottomInset={bottomInset} />
    </ErrorBoundary>
  );
}
