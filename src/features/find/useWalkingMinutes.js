import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useDevice } from "../../context/DeviceContext";
import { selectIsOnline } from "../../redux/phoneSlice";
import { walkingMinutes } from "../../utils/walk";

/** A route's minutes if there is a router, else an estimate. Null offline. */
export function useWalkingMinutes({ fix, distanceM }, car) {
  const { router } = useDevice();
  const isOnline = useSelector(selectIsOnline);
  const [route, setRoute] = useState(null);

  useEffect(() => {
    if (!router || !isOnline) return;
    router
      .walk({ lat: fix.lat, lng: fix.lng }, { lat: car.lat, lng: car.lng })
      .then(setRoute, () => setRoute(null));
  }, [car.lat, car.lng, fix.lat, fix.lng, isOnline, router]);

  if (!isOnline) return null;
  return route ? Math.ceil(route.durationMin) : walkingMinutes(distanceM);
}
