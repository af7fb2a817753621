import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Icon, type IconData } from './icon';
import { Card, Column, LAYOUT_STYLES } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

type LinkRowProps = { icon: IconData; label: string; detail?: string; onPress(): void };

export function LinkRow({ icon, label, detail, onPress }: LinkRowProps) {
  return (
    <Touchable onPress={onPress}>
      <Card gap="md" style={styles.row}>
        <Icon icon={icon} color="accent" />
        <Column style={LAYOUT_STYLES.fill}>
          <Text variant="bodyStrong">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: SPACING.md },
});
