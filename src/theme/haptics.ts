import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  threshold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

type HapticEffect = keyof typeof IOS_EFFECTS;

/**
 * On Android the calls above run the vibrator, 50 ms per selection, so the crosshair's ticks would
 * merge. These system effects follow the touch feedback setting and exist on every API level.
 */
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  threshold: Haptics.AndroidHaptics.Context_Click,
  success: Haptics.AndroidHaptics.Virtual_Key,
  warning: Haptics.AndroidHaptics.Long_Press,
};

/** Starts a haptic effect without waiting for it. Call it on the JavaScript thread. */
export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : IOS_EFFECTS[effect]();
  playback.catch((error: unknown) => {
    console.warn(`playHaptic failed for effect=${effect}`, error);
  });
}
