import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useNow } from "../../hooks/useNow";
import { formatAgo } from "../../utils/formatTime";
import { wordAddress } from "../../utils/spotText";
import { joinFilled } from "../../utils/text";
import { SECOND } from "../../utils/time";

export default function NoteCard({ spot }) {
  const now = useNow(15 * SECOND);

  return (
    <Card>
      {spot.note !== "" && <AppText kind="label">{spot.note}</AppText>}
      <AppText kind="detail">
        {joinFilled([
          wordAddress(spot),
          `Parked ${formatAgo(spot.savedAt, now)}`,
        ])}
      </AppText>
    </Card>
  );
}
