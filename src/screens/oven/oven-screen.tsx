import { QuickCookPanel } from '../../containers/chart/quick-cook-panel';
import { ShakeCountChips } from '../../containers/chart/shake-count-chips';
import { StartTimerButton } from '../../containers/chart/start-timer-button';
import { Screen, ScreenScroll } from '../../containers/screen';
import type { RawProtein } from '../../domain/catalog/enums';
import { planQuickCook } from '../../domain/fryer/quick-cook';
import { createQuickCookTimerRequest } from '../../domain/fryer/quick-cook-timer';
import { useSettings } from '../../state/settings';
import { RadioChips } from '../../ui/chip-group';
import { FryerPanel } from '../../ui/fryer-panel';
import { Column } from '../../ui/layout';
import { ErrorText } from '../../ui/live-text';
import { Text } from '../../ui/text';
import { OvenSettingFields } from './oven-setting-fields';
import { useOvenForm } from './use-oven-form';

const RAW_PROTEIN_OPTIONS: { value: RawProtein | null; label: string }[] = [
  { value: null, label: 'None' },
  { value: 'poultry', label: 'Poultry' },
  { value: 'seafood', label: 'Seafood' },
  { value: 'egg', label: 'Egg' },
  { value: 'ground-meat', label: 'Ground red meat' },
  { value: 'whole-meat', label: 'Steak, chop or roast' },
];

export function OvenScreen() {
  const settings = useSettings();
  const form = useOvenForm(settings.tempFirst);
  const { values, updateValues, conversion } = form;
  const plan =
    conversion?.status === 'converted' ? planQuickCook(conversion.cook, settings.fryer) : null;
  const request = plan && createQuickCookTimerRequest(plan, settings);

  return (
    <Screen title="From oven" hasBackButton footer={<StartTimerButton request={request} />}>
      <ScreenScroll>
        <OvenSettingFields form={form} />
        <Column gap="xs">
          <Text variant="captionStrong" color="muted">
            In the air fryer (estimate)
          </Text>
          {conversion === null && (
            <FryerPanel>
              <Text color="muted">Enter the temperature and time from the recipe or package.</Text>
            </FryerPanel>
          )}
          {conversion?.status === 'unsafe-temperature' && (
            <FryerPanel>
              <ErrorText variant="body">
                That is too cool to air fry raw meat, fish or egg. Use the oven for this recipe.
              </ErrorText>
            </FryerPanel>
          )}
          {plan && <QuickCookPanel plan={plan} />}
        </Column>
        <RadioChips
          label="Raw meat, fish or egg"
          options={RAW_PROTEIN_OPTIONS}
          value={values.rawProtein}
          onChange={(rawProtein) => updateValues({ rawProtein })}
        />
        <ShakeCountChips
          value={values.shakeCount}
          onChange={(shakeCount) => updateValues({ shakeCount })}
        />
        <Text variant="caption" color="muted">
          The rule: 25 °F (about 15 °C) cooler than the oven, for 20% less time. A fan oven’s
          temperature stays the same.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
