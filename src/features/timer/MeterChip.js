import { useState } from "react";
import { useTheme } from "react-native-paper";
import Chip from "../../../components/Chip";
import { useNow } from "../../hooks/useNow";
import { msLeft, wordTimeLeft } from "../../utils/meter";
import { SECOND } from "../../utils/time";
import TimerSheet from "./TimerSheet";

/** The time left on the spot's meter, if it has one. A tap opens the sheet. */
export default function MeterChip({ spot }) {
  return spot.timer && <TimeLeft spot={spot} />;
}

function TimeLeft({ spot }) {
  const { tones } = useTheme().colors;
  const now = useNow(SECOND);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = msLeft(spot.timer, now) > 0;

  return (
    <>
      <Chip
        icon={isRunning ? "timer-outline" : "timer-alert-outline"}
        text={`Meter: ${wordTimeLeft(spot.timer, now)}`}
        paint={isRunning ? tones.info : tones.error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimerSheet
          spot={spot}
          now={now}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
