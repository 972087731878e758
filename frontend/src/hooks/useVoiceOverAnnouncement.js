import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `text` when it changes. iOS needs this because it ignores `aria-live`. */
export function useVoiceOverAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
