import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { setToastClearance } from '../ui/toast';

type BottomBarsProps = {
  /** The height of the tab bar below `children`, or 0 if there is none. */
  tabBarHeight: number;
  children: ReactNode;
};

/** Measures a screen's timer tray and footer, so that a toast never covers them. */
export function BottomBars({ tabBarHeight, children }: BottomBarsProps) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) setToastClearance(height + tabBarHeight);
  }, [isFocused, height, tabBarHeight]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
