import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `title` aloud. A screen reader announces a native modal, but not an ordinary view. */
export function useAnnouncement(title: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
}
