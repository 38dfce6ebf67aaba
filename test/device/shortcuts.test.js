import * as QuickActions from "expo-quick-actions";

import { createShortcuts } from "../../src/device/shortcuts";

let mockInitial;

jest.mock("expo-quick-actions", () => ({
  __esModule: true,
  get initial() {
    return mockInitial;
  },
  addListener: jest.fn(),
  setItems: jest.fn(async () => {}),
}));

const PARK = { id: "park", title: "Park Here" };
const FIND = { id: "find", title: "Find My Car" };

const listener = jest.fn();
const choose = (action) => QuickActions.addListener.mock.lastCall[0](action);

function launch(action = null) {
  mockInitial = action;
  return createShortcuts();
}

beforeEach(() => jest.clearAllMocks());

test("watching puts both shortcuts on the icon", () => {
  launch().watch(listener);
  expect(QuickActions.setItems.mock.lastCall[0]).toMatchObject([PARK, FIND]);
});

test("a plain launch delivers nothing", () => {
  launch().watch(listener);
  expect(listener).not.toHaveBeenCalled();
});

test("the launching shortcut reaches only the first watch", () => {
  const shortcuts = launch(PARK);
  const stop = shortcuts.watch(listener);
  stop();
  shortcuts.watch(listener);
  expect(listener.mock.calls).toEqual([["park"]]);
});

test("each shortcut chosen while running is delivered", () => {
  launch().watch(listener);
  [FIND, PARK, PARK].forEach(choose);
  expect(listener.mock.calls).toEqual([["find"], ["park"], ["park"]]);
});

test("a shortcut chosen between two watches waits for the second", () => {
  const shortcuts = launch();
  const stop = shortcuts.watch(listener);
  stop();
  choose(FIND);
  expect(listener).not.toHaveBeenCalled();
  shortcuts.watch(listener);
  expect(listener.mock.calls).toEqual([["find"]]);
});

test("a shortcut arrives even when the items cannot be set", () => {
  QuickActions.setItems.mockRejectedValueOnce(new Error("No activity"));
  launch(PARK).watch(listener);
  expect(listener).toHaveBeenCalledWith("park");
});
