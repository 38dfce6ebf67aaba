import { MINUTE } from "../../src/utils/time";
import { atEveryQuietMoment } from "../support/sequences";
import { snapshotOf, startServices } from "../support/services";

test("at most one spot is active", () =>
  atEveryQuietMoment((app) => {
    const active = app.allSpots().filter(({ status }) => status === "active");

    expect(active.length).toBeLessThanOrEqual(1);
  }));

test("every change that the app shows survives a restart", () =>
  atEveryQuietMoment((app) => {
    const reopened = startServices(snapshotOf(app.world));

    expect(reopened.allSpots()).toEqual(app.allSpots());
  }));

test("the reminders are exactly those of the active spot's timer", () =>
  atEveryQuietMoment(({ activeSpot, world }) => {
    const timer = activeSpot()?.timer;
    const leadsMin = timer ? [5, 0] : [];
    const dueTimes = leadsMin
      .map((leadMin) => Date.parse(timer.endsAt) - leadMin * MINUTE)
      .filter((at) => at > world.now);

    expect(world.scheduledReminders.map(({ at }) => at)).toEqual(dueTimes);
  }));

test("the photo files are exactly those that the spots name", () =>
  atEveryQuietMoment(({ allSpots, world }) => {
    const named = allSpots().flatMap(({ photoNames }) => photoNames);

    expect(Object.keys(world.photos).sort()).toEqual(named.sort());
  }));
