import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LAYOUT_STYLES } from '../ui/layout';

/**
 * Any other presentation gives the screen beneath `display: none`. Its lists would then measure
 * rows of zero height, render thousands of them and lose their scroll offset.
 */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const HIDDEN_STYLE = { flex: 1, contentVisibility: 'hidden' };

/** Keeps the layout of a covered screen, while the browser neither paints nor focuses it. */
export function HiddenWhileCovered({ children }: { children: ReactNode }) {
  return <View style={useIsFocused() ? LAYOUT_STYLES.fill : HIDDEN_STYLE}>{children}</View>;
}
