import { createMMKV, deleteMMKV } from "react-native-mmkv";

import { keyValue } from "../../src/device/keyValue";

// Under Jest, react-native-mmkv hands out its own in-memory store.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
  deleteMMKV: jest.fn(),
}));

let store;
let mmkv;

beforeEach(() => {
  store = keyValue.open("spots");
  mmkv = createMMKV.mock.results.at(-1).value;
  store.set("active", "a");
  store.set("format", "1");
});

test("a damaged store is recovered and not discarded", () => {
  expect(createMMKV).toHaveBeenCalledWith({
    id: "spots",
    recoveryStrategy: "recover-on-error",
  });
});

test("a written value reads back", () => {
  expect(store.get("active")).toBe("a");
});

test("a missing key reads as undefined", () => {
  expect(store.get("missing")).toBeUndefined();
});

test("a failed write throws", () => {
  jest.spyOn(mmkv, "set").mockImplementation(() => {
    throw new Error('Failed to set value for key "active"!');
  });
  expect(() => store.set("active", "b")).toThrow("Failed to set");
});

test("removing a key leaves the others", () => {
  store.remove("active");
  expect(store.keys()).toEqual(["format"]);
});

test("removing a missing key is no error", () => {
  expect(() => store.remove("missing")).not.toThrow();
});

test("a removal that leaves the key in place throws", () => {
  jest.spyOn(mmkv, "remove").mockReturnValue(false);
  expect(() => store.remove("active")).toThrow("Failed to remove");
});

test("clearing leaves no key", () => {
  store.clear();
  expect(store.keys()).toEqual([]);
});

test("destroying a store deletes its files", () => {
  keyValue.destroy("old-spots");
  expect(deleteMMKV).toHaveBeenCalledWith("old-spots");
});
