import { toastShown } from "../redux/toastSlice";

const WRITE_FAILED =
  "That wasn't stored. Free up space on your phone and try again.";

/** Runs a write and returns whether it worked. The driver is told if not. */
export const tryWrite =
  (write) =>
  (dispatch, getState, { records }) => {
    try {
      write(records);
      return true;
    } catch {
      dispatch(toastShown(WRITE_FAILED, "error"));
      return false;
    }
  };

/** Runs a write whose failure costs the driver nothing. */
export const tidyUp =
  (write) =>
  (dispatch, getState, { records }) => {
    try {
      write(records);
    } catch {
      // Storage reads the same without it, or the next launch tries again.
    }
  };
