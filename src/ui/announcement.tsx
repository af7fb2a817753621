import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/** Has TalkBack or VoiceOver speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message !== '') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Has the screen reader speak `message` whenever it changes. Keep it mounted between messages. */
export function Announcement({ message }: { message: string }) {
  useAnnouncement(message);

  // announceForAccessibility does nothing in a browser, which needs a live region.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="assertive" style={styles.visuallyHidden}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
