import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { StyleSheet } from 'react-native';

import { PRODUCT_LABELS } from '../../domain/entitlement/format-offer';
import type { Offer } from '../../domain/entitlement/offer';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type OfferOptionProps = {
  offer: Offer;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect(): void;
};

export function OfferOption({ offer, savingPercent, isSelected, onSelect }: OfferOptionProps) {
  const colors = useColors();
  const { name, period } = PRODUCT_LABELS[offer.productId];
  const borderColor = isSelected ? colors.accent : colors.line;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} />
      <Row wraps gap="xs" style={[LAYOUT_STYLES.fill, LAYOUT_STYLES.spaceBetween]}>
        <Row wraps style={LAYOUT_STYLES.shrink}>
          <Text variant="bodyStrong">{name}</Text>
          {savingPercent !== null && <Badge tone="good" label={`Save ${savingPercent}%`} />}
        </Row>
        <Row wraps gap="xs" style={styles.price}>
          <Text variant="heading">{offer.displayPrice}</Text>
          <Text variant="caption" color="muted">
            {period}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 58,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  price: { flexShrink: 1, alignItems: 'baseline' },
});
