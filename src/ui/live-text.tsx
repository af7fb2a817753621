import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './announcement';
import { Text, type TextProps } from './text';

type LiveTextProps = Omit<TextProps, 'children'> & { children: string };

/** Text that a screen reader speaks when it changes. */
export function LiveText(props: LiveTextProps) {
  const text = props.children;
  const previousTextRef = useRef(text);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isOnScreen = navigation?.isFocused() ?? true;
    // iOS has no live regions.
    if (Platform.OS === 'ios' && isOnScreen && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousTextRef.current = text;
  }, [text, navigation]);

  return <Text {...props} aria-live="polite" />;
}

/** An error message that a screen reader speaks as soon as it appears. */
export function ErrorText(props: LiveTextProps) {
  useAnnouncement(props.children);
  return <Text role="alert" variant="caption" color="danger" {...props} />;
}
