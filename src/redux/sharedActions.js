// What more than one slice answers to.
import { createAction } from "@reduxjs/toolkit";

/** Carries `{spot, replaced}`, where `replaced` is the ended old spot or null. */
export const spotSaved = createAction("spotSaved");
export const spotChanged = createAction("spotChanged");
export const spotFound = createAction("spotFound");
export const spotResumed = createAction("spotResumed");
/** Carries the spots' ids. */
export const spotsDeleted = createAction("spotsDeleted");
export const allDataDeleted = createAction("allDataDeleted");
