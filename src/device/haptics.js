import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { ignoreFailure } from "./ignoreFailure";

function vibrate(feedbackType) {
  notificationAsync(feedbackType).catch(ignoreFailure);
}

export const haptics = {
  success: () => vibrate(NotificationFeedbackType.Success),
  warning: () => vibrate(NotificationFeedbackType.Warning),
};
