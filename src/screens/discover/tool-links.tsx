import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Layers from 'lucide-react-native/icons/layers';
import Table2 from 'lucide-react-native/icons/table-2';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Heading, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TOOLS = [
  { route: 'Chart', icon: Table2, label: 'Cook chart', detail: 'Times for plain foods' },
  { route: 'Oven', icon: ArrowLeftRight, label: 'From oven', detail: 'Convert any recipe' },
  { route: 'Timer', icon: Timer, label: 'Timer', detail: 'With shake alerts' },
  { route: 'Together', icon: Layers, label: 'Cook together', detail: 'Finish dishes at once' },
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
    <Column gap="md">
      <Heading>Kitchen tools</Heading>
      <Row wraps gap="md">
        {TOOLS.map(({ route, ...link }) => (
          <View key={route} style={styles.gridItem}>
            <LinkRow {...link} onPress={() => navigation.navigate(route)} />
          </View>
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
  gridItem: { flexGrow: 1, flexBasis: '45%' },
});
