import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a screen reader speak `text` when it appears or changes. `aria-live` is no substitute: iOS
 * has no live regions, and React Native ignores that prop on a `Text`.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
