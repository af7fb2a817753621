import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Compass from '@lucide/icons/icons/compass';
import Refrigerator from '@lucide/icons/icons/refrigerator';
import Search from '@lucide/icons/icons/search';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../ui/theme';
import { useWindowLayout } from '../ui/window-layout';
import { type Tab, type TabBarLayout, TabButton } from './tab-button';
import { usePreloading } from './use-preloading';

const TABS: Tab[] = [
  { name: 'Discover', label: 'Discover', icon: Compass },
  { name: 'Search', label: 'Search', icon: Search },
  { name: 'PantryTab', label: 'Pantry', icon: Refrigerator },
  { name: 'Plan', label: 'Plan', icon: CalendarDays },
  { name: 'List', label: 'List', icon: ShoppingBasket },
];

const SIDEBAR_WIDTH = 200;
/** Leaves room for the two columns of Discover and Plan beside the sidebar. */
const MIN_SIDEBAR_WINDOW_WIDTH = 1180;

/** Selects the layout for the window, and tells the navigator which edge the bar is on. */
function useTabBarLayout(descriptors: BottomTabBarProps['descriptors']): TabBarLayout {
  const { width } = useWindowDimensions();
  const { isLandscape } = useWindowLayout();

  useLayoutEffect(() => {
    const tabBarPosition = isLandscape ? 'left' : 'bottom';
    for (const { options, navigation } of Object.values(descriptors)) {
      const currentPosition = options.tabBarPosition ?? 'bottom';
      if (currentPosition !== tabBarPosition) navigation.setOptions({ tabBarPosition });
    }
  }, [descriptors, isLandscape]);

  if (!isLandscape) return 'bottom';
  return width >= MIN_SIDEBAR_WINDOW_WIDTH ? 'sidebar' : 'rail';
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const layout = useTabBarLayout(descriptors);
  const isAtBottom = layout === 'bottom';
  const colors = useColors();
  usePreloading(navigation);

  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingTop: isAtBottom ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" style={[isAtBottom ? styles.bottomBar : styles.leftBar, barStyle]}>
      {layout === 'sidebar' && (
        <Text variant="heading" maxFontSizeMultiplier={1} style={styles.appName}>
          Air Fryer Recipe
        </Text>
      )}
      <View role="tablist" style={styles[`${layout}List`]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            layout={layout}
            isSelected={state.routes[state.index]?.name === tab.name}
            routeKey={state.routes.find((route) => route.name === tab.name)?.key}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { alignItems: 'center', borderTopWidth: 1 },
  leftBar: { borderRightWidth: 1 },
  appName: { padding: SPACING.xl, paddingTop: 25, paddingRight: 0 },
  bottomList: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH.readable },
  railList: { flex: 1, justifyContent: 'center', width: 80 },
  sidebarList: { gap: SPACING.xs, width: SIDEBAR_WIDTH, paddingHorizontal: SPACING.sm },
});
