import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text: string) {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver drops the current announcement, which may be an allergen warning.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` through the screen reader on mount and whenever it changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
