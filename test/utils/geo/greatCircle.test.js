import * as fc from "fast-check";
import { bearingTo, metersBetween } from "../../../src/utils/geo/greatCircle";

const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyPlace = fc.record({ lat: within(90), lng: within(180) });

const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

test("Paris is 344 km from London, on a bearing of 148°", () => {
  expect(metersBetween(LONDON, PARIS) / 1000).toBeCloseTo(344, 0);
  expect(bearingTo(LONDON, PARIS)).toBeCloseTo(148, 0);
});

test("the way across the date line is the short one", () => {
  const [from, to] = [
    { lat: 0, lng: 179.9995 },
    { lat: 0, lng: -179.9995 },
  ];

  expect(metersBetween(from, to)).toBeCloseTo(111, 0);
  expect(bearingTo(from, to)).toBeCloseTo(90);
});

test("a distance is the same both ways", () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, (a, b) => {
      expect(metersBetween(a, b)).toBeCloseTo(metersBetween(b, a), 0);
    }),
  );
});

test("a detour is never shorter", () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, anyPlace, (a, b, via) => {
      const detourM = metersBetween(a, via) + metersBetween(via, b);
      expect(metersBetween(a, b)).toBeLessThan(detourM + 1);
    }),
  );
});

test("a bearing lies from 0 up to 360", () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, (a, b) => {
      expect(bearingTo(a, b)).toBeGreaterThanOrEqual(0);
      expect(bearingTo(a, b)).toBeLessThan(360);
    }),
  );
});
