import Thermometer from '@lucide/icons/icons/thermometer';

import { CookFeedbackCard } from '../../containers/cooking/cook-feedback';
import { formatInternalTemperature, type TemperatureScale } from '../../domain/amounts/temperature';
import type { Recipe } from '../../domain/catalog/recipe';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/window-layout';

export function formatDonenessCheck({ doneTempF }: Recipe, tempFirst: TemperatureScale): string {
  if (doneTempF === null) return 'Check that it is cooked through and as brown as you like it.';
  return `The thickest part should read ${formatInternalTemperature(doneTempF, tempFirst)}. If it doesn’t, cook it a little longer.`;
}

export function DonenessPage({ recipe, text }: { recipe: Recipe; text: string }) {
  const { isLandscape, isShort } = useWindowLayout();
  return (
    <Column gap="xl">
      <Icon icon={Thermometer} color="accent" size={48} />
      <Text variant={isLandscape && !isShort ? 'display' : 'title'}>{text}</Text>
      <CookFeedbackCard recipe={recipe} />
    </Column>
  );
}
