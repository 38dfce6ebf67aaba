import { appState } from "../../src/device/appState";
import { moveAppTo, resetAppState } from "./support/appState";

beforeEach(resetAppState);

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("in the %s state, being in front is %s", (state, isInFront) => {
  moveAppTo(state);
  expect(appState.isInFront()).toBe(isInFront);
});

test("leaving and returning are each reported once", () => {
  const listener = jest.fn();
  appState.watch(listener);
  ["inactive", "background", "inactive", "active"].forEach(moveAppTo);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a watch stopped by an earlier listener misses that same change", () => {
  const listener = jest.fn();
  appState.watch(() => stop());
  const stop = appState.watch(listener);
  moveAppTo("background");
  expect(listener).not.toHaveBeenCalled();
});
