import type { NavigationState } from '@react-navigation/native';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Compass from '@lucide/icons/icons/compass';
import Refrigerator from '@lucide/icons/icons/refrigerator';
import Search from '@lucide/icons/icons/search';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT_STYLES } from '../ui/layout';
import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../ui/theme';
import { useWindowLayout } from '../ui/window-layout';
import type { TabNavigation } from './routes';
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

function useTabBarLayout(): TabBarLayout {
  const { width } = useWindowDimensions();
  const { isLandscape } = useWindowLayout();
  if (!isLandscape) return 'bottom';
  return width >= MIN_SIDEBAR_WINDOW_WIDTH ? 'sidebar' : 'rail';
}

type TabBarProps = { state: NavigationState; navigation: TabNavigation };

function TabBar({ state, navigation }: TabBarProps) {
  const layout = useTabBarLayout();
  const isAtBottom = layout === 'bottom';
  const colors = useColors();
  const insets = useSafeAreaInsets();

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

/**
 * Puts the tab bar below or beside the screens. The navigator's `tabBarPosition` option would
 * reattach the screens when it changes, which resets their scroll offsets without a scroll event.
 */
export function TabFrame({ state, navigation, children }: TabBarProps & { children: ReactNode }) {
  const { isLandscape } = useWindowLayout();
  usePreloading(navigation);

  const tabBar = <TabBar state={state} navigation={navigation} />;
  return (
    <View style={[LAYOUT_STYLES.fill, isLandscape && styles.horizontalFrame]}>
      {isLandscape && tabBar}
      {children}
      {!isLandscape && tabBar}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontalFrame: { flexDirection: 'row' },
  bottomBar: { alignItems: 'center', borderTopWidth: 1 },
  leftBar: { borderRightWidth: 1 },
  appName: { padding: SPACING.xl, paddingTop: 25, paddingRight: 0 },
  bottomList: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH.readable },
  railList: { flex: 1, justifyContent: 'center', width: 80 },
  sidebarList: { gap: SPACING.xs, width: SIDEBAR_WIDTH, paddingHorizontal: SPACING.sm },
});
