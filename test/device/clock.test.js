import { clock } from "../../src/device/clock";

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

test("the time is in epoch milliseconds", () => {
  expect(clock.now()).toBe(1000);
});

test.each([
  ["after", 1],
  ["every", 3],
])("%s 100 ms makes %i calls in 300 ms", (method, calls) => {
  const callback = jest.fn();
  clock[method](100, callback);
  jest.advanceTimersByTime(300);
  expect(callback).toHaveBeenCalledTimes(calls);
});

test.each(["after", "every"])("a canceled %s never calls back", (method) => {
  const callback = jest.fn();
  const cancel = clock[method](100, callback);
  cancel();
  jest.advanceTimersByTime(300);
  expect(callback).not.toHaveBeenCalled();
});
