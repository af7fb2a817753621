import Check from '@lucide/icons/icons/check';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import {
  formatLine,
  formatPurchaseLine,
  getRemainder,
  isLineChecked,
  type ListLine,
} from '../../domain/shopping/list-line';
import { useSettings } from '../../state/settings';
import { setItemsChecked } from '../../state/shopping/edit-list';
import { useCurrentLine } from '../../state/shopping/use-current-line';
import { useApp } from '../../state/use-app';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const colors = useColors();
  if (!isChecked) return <View style={[styles.mark, { borderColor: colors.outline }]} />;
  return (
    <View style={[styles.mark, { borderColor: colors.good, backgroundColor: colors.good }]}>
      <Icon icon={Check} color="surface" size={18} />
    </View>
  );
}

type LineRowProps = {
  line: ListLine;
  showsPurchaseAmount: boolean;
  isInPantry: boolean;
  isLast: boolean;
  onEdit(line: ListLine): void;
};

export function LineRow(props: LineRowProps) {
  const { showsPurchaseAmount, isInPantry, isLast, onEdit } = props;
  const line = useCurrentLine(props.line);
  const app = useApp();
  const colors = useColors();
  const { units } = useSettings();
  const formatLabel = showsPurchaseAmount ? formatPurchaseLine : formatLine;
  const { amountText, name, text } = formatLabel(line, units);
  const isChecked = isLineChecked(line);
  const textColor = isChecked ? 'muted' : 'text';
  const remainder = getRemainder(line);
  const remainderNote = remainder && `Still to buy: ${formatLabel(remainder, units).text}`;
  const pantryNote = isInPantry && !isChecked ? 'In pantry' : null;

  return (
    <View
      style={[
        styles.row,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      <Row gap="xs" style={styles.controls}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={[text, remainderNote, pantryNote].filter(Boolean).join('. ')}
          onPress={() => setItemsChecked(app, line.items, !isChecked)}
          style={styles.checkbox}
        >
          <CheckboxMark isChecked={isChecked} />
          <Row wraps style={styles.label}>
            <Text color={textColor} style={[styles.text, isChecked && styles.checkedText]}>
              <Text variant="bodyStrong" color={textColor}>
                {amountText}
              </Text>
              {text.slice(amountText.length)}
            </Text>
            {remainderNote !== null && <Badge tone="warning" label={remainderNote} />}
            {pantryNote !== null && <Badge tone="good" label={pantryNote} />}
          </Row>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Edit or remove ${name}`}
          color="muted"
          onPress={() => onEdit(line)}
        />
      </Row>
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  controls: { marginRight: -SPACING.md },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.sm,
  },
  label: { flex: 1, rowGap: 2 },
  text: { maxWidth: '100%' },
  checkedText: { textDecorationLine: 'line-through' },
});
