import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver say a message when it appears or changes, since iOS does nothing with the alert role. */
export function Announcement({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return null;
}
