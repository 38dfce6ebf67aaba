import { formatAgo, formatMoment } from "./formatTime";
import { joinFilled } from "./text";
import { MINUTE, SECOND } from "./time";

const AT_CAR_AFTER_DISCONNECT_MS = 20 * SECOND;
/** Long enough for a trip to the phone's settings. */
const AT_CAR_AFTER_TAP_MS = 2 * MINUTE;

const STILL_THERE = "Are you still at the car?";

function isSurelyAtCar({ disconnect, openedAt, now }) {
  if (!disconnect) return now - openedAt <= AT_CAR_AFTER_TAP_MS;
  return (
    disconnect.isTimed && now - disconnect.at <= AT_CAR_AFTER_DISCONNECT_MS
  );
}

function wordDisconnect({ disconnect, now }) {
  if (!disconnect) return null;
  const when = disconnect.isTimed && formatAgo(disconnect.at, now);
  return `${joinFilled(["Your car disconnected", when], " ")}.`;
}

/** The one question to ask before a save, or null to save straight away. */
export function questionBeforeSaving(situation) {
  const { oldSpot, car, disconnect, now } = situation;
  const isAtCar = isSurelyAtCar(situation);
  const cause = wordDisconnect(situation);

  if (oldSpot) {
    return {
      title: `Replace current spot saved at ${formatMoment(oldSpot.savedAt, now)}?`,
      message: joinFilled(
        [cause, !isAtCar && STILL_THERE, "The old spot moves to History."],
        " ",
      ),
      confirmLabel: "Replace",
    };
  }

  const wantsPrompt = disconnect && car?.mode !== "auto";
  if (isAtCar && !wantsPrompt) return null;
  return {
    title: isAtCar ? "Save your spot?" : STILL_THERE,
    message: joinFilled([cause, "This saves where you are now."], " "),
    confirmLabel: "Save here",
  };
}
