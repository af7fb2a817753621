import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../state/use-app';
import { Icon, type IconData } from '../ui/icon';
import { Text } from '../ui/text';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { TabNavigation, TabParams } from './routes';

export type Tab = { name: keyof TabParams; label: string; icon: IconData };
export type TabBarLayout = 'bottom' | 'rail' | 'sidebar';

/** Five labels share 320 points, so they cannot follow the system's largest text size. */
const MAX_FONT_SCALE = 1.25;

function useBadgeCount({ name }: Tab): number {
  return useStore(useApp().stores.shoppingList, ({ items }) =>
    name === 'List' ? items.filter((item) => !item.checked).length : 0,
  );
}

type TabButtonProps = {
  tab: Tab;
  routeKey: string | undefined;
  navigation: TabNavigation;
  layout: TabBarLayout;
  isSelected: boolean;
};

export function TabButton({ tab, routeKey, navigation, layout, isSelected }: TabButtonProps) {
  const colors = useColors();
  const badgeCount = useBadgeCount(tab);
  const isInSidebar = layout === 'sidebar';
  const color = isSelected ? 'accent' : 'muted';

  function openTab() {
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(tab.name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} to buy` : tab.label}
      onPress={openTab}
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

const styles = StyleSheet.create({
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
