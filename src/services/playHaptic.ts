import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic() {
  // The promise rejects on a device without a vibration motor, where no feedback is correct.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
