import Banner from "../../../components/Banner";
import { useNow } from "../../hooks/useNow";
import { SECOND } from "../../utils/time";

const STALE_AFTER_MS = 15 * SECOND;

export default function StaleFixBanner({ fix }) {
  const now = useNow(SECOND);
  if (now - fix.at <= STALE_AFTER_MS) return null;

  return (
    <Banner
      tone="warning"
      icon="signal-off"
      message="GPS signal lost. This is from your last known position."
    />
  );
}
