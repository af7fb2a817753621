import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import Layers from '@lucide/icons/icons/layers';
import Table2 from '@lucide/icons/icons/table-2';
import Timer from '@lucide/icons/icons/timer';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TOOLS = [
  { route: 'Chart', icon: Table2, label: 'Cook chart', detail: 'Time and temperature by food' },
  { route: 'Oven', icon: ArrowLeftRight, label: 'From oven', detail: 'Convert an oven recipe' },
  { route: 'Timer', icon: Timer, label: 'Timer', detail: 'A countdown with shake alerts' },
  {
    route: 'Together',
    icon: Layers,
    label: 'Cook together',
    detail: 'Several dishes, ready at once',
  },
] as const;

/** The tools in one row, for a phone. */
export function ToolBar() {
  const navigation = useAppNavigation();
  return (
    <Card role="group" aria-label="Kitchen tools" style={styles.bar}>
      {TOOLS.map(({ route, icon, label }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.barItem}>
          <Icon icon={icon} />
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

/** The tools with their descriptions, for a wide window. */
export function ToolGrid() {
  const navigation = useAppNavigation();
  return (
    <Column gap="md" style={styles.grow}>
      <Heading>Kitchen tools</Heading>
      <Row wraps gap="md" style={styles.grid}>
        {TOOLS.map(({ route, icon, label, detail }) => (
          <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.gridItem}>
            <Card gap="sm" style={[styles.grow, LAYOUT_STYLES.spaceBetween]}>
              <Icon icon={icon} color="accent" size={26} />
              <Column>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  barItem: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  grow: { flexGrow: 1 },
  grid: { flexGrow: 1, alignContent: 'stretch', alignItems: 'stretch' },
  gridItem: { flexGrow: 1, flexBasis: '45%' },
});
