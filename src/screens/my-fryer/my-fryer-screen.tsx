import { Screen, ScreenScroll } from '../../containers/screen';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import { COLD_START_EXTRA_SEC } from '../../domain/fryer/adjust-cook-setting';
import type { FryerProfile } from '../../domain/fryer/fryer-profile';
import { formatDuration } from '../../domain/text/format-duration';
import { updateSettings, useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { RadioChips } from '../../ui/chip-group';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { BasketSizeField } from './basket-size-field';

const DIAL_LIMITS_F = [360, 390, 400];

const DRAWER_OPTIONS = [
  { value: 1, label: 'One drawer' },
  { value: 2, label: 'Two drawers' },
] as const;

const SPEED_OPTIONS = [
  { value: 'fast', label: 'Runs fast' },
  { value: 'normal', label: 'About right' },
  { value: 'slow', label: 'Runs slow' },
] as const;

export function MyFryerScreen() {
  const app = useApp();
  const { fryer, tempFirst } = useSettings();
  const temperatureOptions = [
    ...DIAL_LIMITS_F.map((value) => ({ value, label: formatFryerTemperature(value, tempFirst) })),
    { value: null, label: 'Higher' },
  ];

  function updateFryer(changes: Partial<FryerProfile>) {
    updateSettings(app, { fryer: { ...fryer, ...changes } });
  }

  return (
    <Screen title="My fryer" hasBackButton>
      <ScreenScroll>
        <Text color="muted">
          Batches and timers adjust to your fryer. Each recipe’s own figures stay visible.
        </Text>
        <RadioChips
          label="Drawers"
          options={DRAWER_OPTIONS}
          value={fryer.drawerCount}
          onChange={(drawerCount) => updateFryer({ drawerCount })}
        />
        <BasketSizeField fryer={fryer} onChange={updateFryer} />
        <RadioChips
          label="Highest temperature"
          options={temperatureOptions}
          value={fryer.maxTempF}
          onChange={(maxTempF) => updateFryer({ maxTempF })}
        />
        <RadioChips
          label="Compared with recipe times"
          options={SPEED_OPTIONS}
          value={fryer.speed}
          onChange={(speed) => updateFryer({ speed })}
        />
        <SwitchRow
          label="Preheat before cooking"
          isOn={fryer.usesPreheat}
          onChange={(usesPreheat) => updateFryer({ usesPreheat })}
        />
        <Text variant="caption" color="muted">
          Skipping the preheat adds {formatDuration(COLD_START_EXTRA_SEC)} to the first batch.
          Doneness temperatures never change, and raw meat, poultry and fish never lose more than
          10% of their time.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
