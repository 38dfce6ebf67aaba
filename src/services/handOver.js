// Hands a spot to another app.
import { toastShown } from "../redux/toastSlice";
import { wordShare } from "../utils/spotText";

export const shareSpot =
  (spot) =>
  (dispatch, getState, { system }) => {
    const text = wordShare(spot);
    if (!text) {
      dispatch(
        toastShown("Nothing to share yet. Add a code first.", "warning"),
      );
      return;
    }
    system
      .share(text)
      .catch(() =>
        dispatch(toastShown("Sharing didn't open. Try again.", "error")),
      );
  };

export const openInMaps =
  (spot) =>
  (dispatch, getState, { system }) => {
    system
      .openWalkingDirections(spot)
      .catch(() =>
        dispatch(toastShown("No maps app could be opened.", "error")),
      );
  };
