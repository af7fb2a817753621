import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../state/use-app';
import { Icon, type IconComponent } from '../ui/icon';
import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useWindowLayout } from '../ui/use-window-layout';
import type { TabParams } from './routes';

type Tab = { name: keyof TabParams; label: string; icon: IconComponent };

const TABS: Tab[] = [
  { name: 'Discover', label: 'Discover', icon: Compass },
  { name: 'Search', label: 'Search', icon: Search },
  { name: 'PantryTab', label: 'Pantry', icon: Refrigerator },
  { name: 'Plan', label: 'Plan', icon: CalendarDays },
  { name: 'List', label: 'List', icon: ShoppingBasket },
];

/** Five labels share 320 points, so they cannot follow the system's largest text size. */
const MAX_FONT_SCALE = 1.25;

const SIDEBAR_WIDTH = 200;
/** Leaves room for the two columns of Discover and Plan beside the sidebar. */
const MIN_SIDEBAR_WINDOW_WIDTH = 1180;

type TabBarLayout = 'bottom' | 'rail' | 'sidebar';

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

type TabButtonProps = {
  tab: Tab;
  layout: TabBarLayout;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
};

function TabButton({ tab, layout, isSelected, badgeCount, onPress }: TabButtonProps) {
  const isInSidebar = layout === 'sidebar';
  const colors = useColors();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} to buy` : tab.label}
      onPress={onPress}
      style={[
        styles[`${layout}Tab`],
        isInSidebar && isSelected && { backgroundColor: colors.background },
      ]}
    >
      <Icon icon={tab.icon} color={color} size={24} />
      <Text
        variant={isInSidebar ? 'bodyStrong' : 'label'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {tab.label}
      </Text>
      {badgeCount > 0 && (
        <View
          style={[
            styles.badge,
            isInSidebar ? styles.trailingBadge : styles.iconBadge,
            { backgroundColor: colors.accent },
          ]}
        >
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const layout = useTabBarLayout(descriptors);
  const isAtBottom = layout === 'bottom';
  const colors = useColors();
  const uncheckedCount = useStore(
    useApp().stores.shoppingList,
    ({ items }) => items.filter((item) => !item.checked).length,
  );

  function openTab(name: Tab['name']) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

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
            badgeCount={tab.name === 'List' ? uncheckedCount : 0}
            onPress={() => openTab(tab.name)}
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
  bottomTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TAB_BAR_HEIGHT,
  },
  railTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, maxHeight: 68 },
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  iconBadge: { position: 'absolute', top: SPACING.xs, left: '54%' },
  trailingBadge: { marginLeft: 'auto' },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
