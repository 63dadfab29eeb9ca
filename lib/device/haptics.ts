import * as Haptics from 'expo-haptics';

// A device with no motor may reject these, and there is nothing to do about it.
export const feelTap = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});

export const feelSuccess = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});

export const feelGoalMet = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => {});
