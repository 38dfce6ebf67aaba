import { useEffect, useReducer } from "react";
import { MINUTE } from "../src/utils/time";
import { CARS } from "./standIns/world";

const SIGNALS = { "Open sky": 6, "Weak signal": 60, Underground: null };
const PERMISSIONS = ["location", "camera", "notifications", "bluetooth"];

/** Plays the world around the phone. */
export default function Controls({ device, world }) {
  const { carLink, clock, location, notifier, shortcuts } = device;
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => clock.every(500, redraw), [clock]);

  const button = (label, onClick) => (
    <button key={label} onClick={onClick}>
      {label}
    </button>
  );
  const option = (type, label, checked, onChange) => (
    <label key={label}>
      <input
        type={type}
        checked={checked}
        onChange={() => onChange(!checked)}
      />{" "}
      {label}
    </label>
  );

  return (
    <aside aria-label="Preview controls" onChange={redraw}>
      <fieldset>
        <legend>Driver, facing {world.heading}°</legend>
        {button("Walk away", () => location.walk({ north: -40, east: -30 }))}
        {button("Walk back", () => location.walk({ north: 40, east: 30 }))}
        {button("Turn", () => location.turnTo((world.heading + 45) % 360))}
        {button("Wait 5 min", () => clock.skip(5 * MINUTE))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {Object.entries(SIGNALS).map(([label, accuracyM]) =>
          option("radio", label, world.accuracyM === accuracyM, () =>
            device.change({ accuracyM }),
          ),
        )}
        {option("checkbox", "Offline", !world.isOnline, (isOffline) =>
          device.network.setOnline(!isOffline),
        )}
        {option(
          "checkbox",
          "Storage full",
          world.isStorageFull,
          (isStorageFull) => device.change({ isStorageFull }),
        )}
        {option(
          "checkbox",
          "Location off",
          world.isLocationOff,
          (isLocationOff) => device.changeInSettings({ isLocationOff }),
        )}
        {PERMISSIONS.map((name) =>
          option(
            "checkbox",
            `Refuse ${name}`,
            world[name] === "refused",
            (isRefused) =>
              device.changeInSettings({
                [name]: isRefused ? "refused" : "granted",
              }),
          ),
        )}
      </fieldset>
      <fieldset>
        <legend>Outside the app</legend>
        {button("Park shortcut", () => shortcuts.send("park"))}
        {button("Find shortcut", () => shortcuts.send("find"))}
        {button("Car disconnects", () => carLink.disconnect(CARS[0].deviceId))}
        {button("Car reconnects", () => carLink.reconnect(CARS[0].deviceId))}
        {world.deliveredReminders.map(({ title, body }) =>
          button(`🔔 ${title}. ${body}`, notifier.tap),
        )}
        {world.handedOver.length > 0 && (
          <p>Handed over: {world.handedOver.at(-1)}</p>
        )}
      </fieldset>
    </aside>
  );
}
