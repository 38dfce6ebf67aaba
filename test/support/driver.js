// What a driver does with the app, and what they see.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createApp } from "../../app/createApp";
import { createStandIns } from "../../dev/standIns/createStandIns";
import { worldWith } from "./stored";

/** Promises settle and screens draw at least this often while time passes. */
const STEP_MS = 500;

// The app runs on the device's clock. Only libraries' animations use real
// timers, and they would fire between a test's steps.
jest.useFakeTimers({
  doNotFake: ["performance", "nextTick", "setImmediate", "queueMicrotask"],
});

let runningDevice = null;

/** Starts the app on a phone. `prepare` gets its device first. */
async function start(world, prepare) {
  runningDevice = createStandIns(world);
  prepare?.(runningDevice);
  const App = createApp(runningDevice);
  await render(<App />);
  await wait(0);
  return { device: runningDevice, world };
}

/** Starts the app on a new phone. See `worldWith` for the setup. */
export const launch = (setup, prepare) => start(worldWith(setup), prepare);

export async function restart(world, prepare) {
  await screen.unmount();
  return start(world, prepare);
}

/** Lets something outside the app happen, such as a fix or a shortcut. */
export const happen = (event) => act(async () => void event());

export async function wait(ms) {
  const stepMs = Math.min(ms, STEP_MS);
  await happen(() => runningDevice.clock.advance(stepMs));
  if (ms > stepMs) await wait(ms - stepMs);
}

/** Puts the phone away for a time. `meanwhile` happens as it goes in. */
export async function pocketFor(ms, meanwhile) {
  await happen(() => runningDevice.appState.setInFront(false));
  await happen(() => meanwhile?.());
  await happen(() => runningDevice.clock.skip(ms));
  await happen(() => runningDevice.appState.setInFront(true));
  await wait(0);
}

export const button = (name) => screen.getByRole("button", { name });

export async function tap(...names) {
  for (const name of names) await fireEvent.press(button(name));
}

export const choose = (name) =>
  fireEvent.press(screen.getByRole("radio", { name }));

/** A tab's role is "button" on iOS and "tab" on Android. */
export const tab = (name) => screen.getByRole(/button|tab/, { name });

export const openTab = (name) => fireEvent.press(tab(name));

/** Types one character at a time, and leaves the box focused. */
export async function type(label, typed) {
  const box = () => screen.getByLabelText(label);
  await fireEvent(box(), "focus");
  for (const character of typed) {
    await fireEvent.changeText(box(), box().props.value + character);
  }
}

/** Replaces a box's text at once, as pasting or dictation does. */
export const paste = (label, pasted) =>
  fireEvent.changeText(screen.getByLabelText(label), pasted);

// These are null when the screen does not show them.
export const text = (words) => screen.queryByText(words);
export const heading = (name) => screen.queryByRole("heading", { name });
export const picture = (name) => screen.queryByRole("img", { name });
export const offer = (name) => screen.queryByRole("button", { name });
