import * as Haptics from 'expo-haptics';

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

// A device without a vibration motor must not fail the action that the feedback accompanies.
export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Success).catch(console.warn),
  playError: () => Haptics.notificationAsync(Failure).catch(console.warn),
  playSelection: () => Haptics.selectionAsync().catch(console.warn),
};
