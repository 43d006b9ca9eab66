import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
  /** Must not contain a ticking value, since every change is spoken. */
  message: string | null | undefined;
}

/** Renders nothing; VoiceOver and TalkBack speak `message` on mount and whenever it changes. */
export function Announcement({ message }: AnnouncementProps): null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}
