import BookOpen from '@lucide/icons/icons/book-open';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChefHat from '@lucide/icons/icons/chef-hat';
import Refrigerator from '@lucide/icons/icons/refrigerator';

import type { PaidFeature } from '../../domain/entitlement/access';
import { PRODUCT_LABELS } from '../../domain/entitlement/format-offer';
import { useActiveProductId } from '../../state/entitlement/account';
import { FryerPanel } from '../../ui/fryer-panel';
import { Icon, type IconData } from '../../ui/icon';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

type Benefit = { feature: PaidFeature; icon: IconData; headline: string; summary: string };

const BENEFITS: Benefit[] = [
  {
    feature: 'pro-recipes',
    icon: BookOpen,
    headline: 'Unlock this recipe with Pro',
    summary: 'Every recipe in the cookbook',
  },
  {
    feature: 'planning',
    icon: CalendarDays,
    headline: 'Plan your week with Pro',
    summary: 'Weekly meal plans for your diet',
  },
  {
    feature: 'cook-mode',
    icon: ChefHat,
    headline: 'Cook hands-free with Pro',
    summary: 'Cook Mode: big steps, read aloud',
  },
  {
    feature: 'advanced-matching',
    icon: Refrigerator,
    headline: 'Find more to cook with Pro',
    summary: 'Pantry matches with substitutes',
  },
];

export function ProBenefits({ feature }: { feature?: PaidFeature }) {
  const productId = useActiveProductId();
  const requested = BENEFITS.find((benefit) => benefit.feature === feature);
  return (
    <FryerPanel>
      <Heading variant="headline" color="accent">
        {productId
          ? `You have Pro ${PRODUCT_LABELS[productId].name}`
          : (requested?.headline ?? 'Do more with Pro')}
      </Heading>
      {BENEFITS.map((benefit) => (
        <Row key={benefit.feature} gap="md">
          <Icon icon={benefit.icon} color="accent" />
          <Text variant={benefit === requested ? 'bodyStrong' : 'body'} style={LAYOUT_STYLES.fill}>
            {benefit.summary}
          </Text>
        </Row>
      ))}
    </FryerPanel>
  );
}
