import { HapticFeedbackTypes, trigger } from "react-native-haptic-feedback";

import type { Haptics } from "../DeviceAdapters";

const feedbackTypes = {
  selection: HapticFeedbackTypes.selection,
  arm: HapticFeedbackTypes.impactMedium,
  confirm: HapticFeedbackTypes.notificationSuccess,
  alert: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  trigger: (kind) => trigger(feedbackTypes[kind]),
};
