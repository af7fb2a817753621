import { localizeText } from '../../domain/amounts/localize-text';
import type { ChartFood } from '../../domain/fryer/chart-food';
import { formatChartSource } from '../../domain/fryer/chart-labels';
import { planQuickCook } from '../../domain/fryer/quick-cook';
import { createQuickCookTimerRequest } from '../../domain/fryer/quick-cook-timer';
import { useSettings } from '../../state/settings';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RestrictionBanner } from '../restriction-warning';
import { QuickCookPanel } from './quick-cook-panel';
import { StartTimerButton } from './start-timer-button';

type ChartFoodSheetProps = { food: ChartFood; onClose(): void };

export function ChartFoodSheet({ food, onClose }: ChartFoodSheetProps) {
  const settings = useSettings();
  const plan = planQuickCook(food, settings.fryer);
  const request = createQuickCookTimerRequest(plan, settings);

  return (
    <Sheet
      title={food.name}
      onClose={onClose}
      footer={<StartTimerButton request={request} onStart={onClose} />}
    >
      <Text>{localizeText(food.size, settings)}</Text>
      <RestrictionBanner food={food} />
      <QuickCookPanel plan={plan} />
      <Text variant="caption" color="muted">
        {formatChartSource(food)}. Fryers vary, so check the food before serving.
      </Text>
    </Sheet>
  );
}
