import * as Linking from "expo-linking";

import { links } from "../../src/device/links";
import { moveAppTo, resetAppState } from "./support/appState";
import { createEmitter } from "./support/emitter";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const PARK = "pillarmark://park";

const listener = jest.fn();
const keepUrl = (url) => Linking.getLinkingURL.mockReturnValue(url);
let urlEvents;

function open(url) {
  keepUrl(url);
  urlEvents.emit({ url });
}

beforeEach(() => {
  listener.mockClear();
  resetAppState();
  urlEvents = createEmitter();
  keepUrl(null);
  Linking.clearInitialURL.mockImplementation(() => keepUrl(null));
  Linking.addEventListener.mockImplementation((type, handler) =>
    urlEvents.add(handler),
  );
});

test("the launching link reaches only the first watch", () => {
  keepUrl(PARK);
  const stop = links.watch(listener);
  stop();
  links.watch(listener);
  expect(listener.mock.calls).toEqual([[PARK]]);
});

test("a late event does not repeat the launching link", () => {
  keepUrl(PARK);
  links.watch(listener);
  urlEvents.emit({ url: PARK });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a link opened twice is delivered twice", () => {
  links.watch(listener);
  open(PARK);
  open(PARK);
  expect(listener.mock.calls).toEqual([[PARK], [PARK]]);
});

test("a link that creates a new activity is delivered", () => {
  links.watch(listener);
  moveAppTo("background");
  keepUrl(PARK);
  moveAppTo("active");
  expect(listener.mock.calls).toEqual([[PARK]]);
});

test("returning to the app does not repeat a link", () => {
  links.watch(listener);
  open(PARK);
  moveAppTo("background");
  moveAppTo("active");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a link opened between two watches waits for the second", () => {
  const stop = links.watch(listener);
  stop();
  open(PARK);
  expect(listener).not.toHaveBeenCalled();
  links.watch(listener);
  expect(listener.mock.calls).toEqual([[PARK]]);
});

test("the development client's own link is ignored", () => {
  links.watch(listener);
  open("exp+pillarmark://expo-development-client/");
  expect(listener).not.toHaveBeenCalled();
});
