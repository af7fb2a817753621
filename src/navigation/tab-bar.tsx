import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../state/use-app';
import { Icon, type IconComponent } from '../ui/icon';
import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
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

type TabButtonProps = { tab: Tab; isSelected: boolean; badgeCount: number; onPress(): void };

function TabButton({ tab, isSelected, badgeCount, onPress }: TabButtonProps) {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} to buy` : tab.label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={tab.icon} color={color} size={24} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {tab.label}
      </Text>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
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
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabList}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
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
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabList: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH.readable },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 62 },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '54%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
