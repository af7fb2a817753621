import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NumericField } from '../../containers/chart/numeric-field';
import { ShakeCountChips } from '../../containers/chart/shake-count-chips';
import { StartTimerButton } from '../../containers/chart/start-timer-button';
import { Screen, ScreenScroll } from '../../containers/screen';
import { formatTurns } from '../../domain/cooking/format-cook-plan';
import { getEvenTurns } from '../../domain/fryer/chart-timer';
import { createPlainTimerRequest, parseTimerDuration } from '../../domain/fryer/plain-timer';
import { formatCountdown, formatMinutes } from '../../domain/text/format-duration';
import { RadioChips } from '../../ui/chip-group';
import { FryerPanel } from '../../ui/fryer-panel';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const MAX_NAME_LENGTH = 40;
const DEFAULT_DURATION_TEXT = '10';
const PRESET_OPTIONS = [3, 5, 8, 10, 12, 15, 20, 30].map((minutes) => ({
  value: String(minutes),
  label: formatMinutes(minutes),
}));

export function TimerScreen() {
  const [durationText, setDurationText] = useState(DEFAULT_DURATION_TEXT);
  const [shakeCount, setShakeCount] = useState(0);
  const [name, setName] = useState('');

  const duration = parseTimerDuration(durationText);
  const isValid = duration.status === 'valid';
  const turns = isValid ? getEvenTurns('shake', shakeCount, duration.value) : [];
  const request = isValid ? createPlainTimerRequest(name, duration.value, turns) : null;

  return (
    <Screen title="Timer" hasBackButton footer={<StartTimerButton request={request} />}>
      <ScreenScroll>
        <FryerPanel gap="xs" style={styles.preview}>
          <Text variant="figureLarge" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {formatCountdown(request?.durationSec ?? 0)}
          </Text>
          <Text variant="caption" color="muted" style={LAYOUT_STYLES.centerText}>
            New timer · {formatTurns(turns)}
          </Text>
        </FryerPanel>
        <RadioChips
          hidesLabel
          label="Presets"
          options={PRESET_OPTIONS}
          value={durationText}
          onChange={setDurationText}
        />
        <NumericField
          label="Minutes"
          selectTextOnFocus
          placeholder="12, 7:30 or 1h 15"
          enterKeyHint="done"
          value={durationText}
          onChangeText={setDurationText}
          parseResult={duration}
        />
        <ShakeCountChips value={shakeCount} onChange={setShakeCount} />
        <TextField
          label="Name (optional)"
          placeholder="What’s in the basket?"
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
