import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * Any other presentation gives the screen beneath `display: none`. Its lists would then measure
 * rows of zero height, render thousands of them and lose their scroll offset.
 */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** Keeps the layout of a covered screen, while the browser neither paints nor focuses it. */
export function HiddenWhileCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused();
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, isCovered && styles.covered]}>
      {children}
    </View>
  );
}

// React Native's types lack these CSS properties.
const styles = StyleSheet.create({
  // Without its own pointerEvents, every element would inherit the value that a tab change sets.
  screen: { pointerEvents: 'auto', contain: 'strict' } as ViewStyle,
  // With content-visibility, each measurement of a covered list's row would lay out its screen.
  covered: { visibility: 'hidden' } as ViewStyle,
});
