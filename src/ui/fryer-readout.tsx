import { StyleSheet } from 'react-native';

import { LAYOUT_STYLES, Row } from './layout';
import { Text } from './text';

type FryerReadoutProps = { temperatureLabels: [string, string]; durationText: string };

/** The top line of a FryerPanel: both temperatures and the time. */
export function FryerReadout({ temperatureLabels, durationText }: FryerReadoutProps) {
  return (
    <Row accessible wraps style={[styles.baseline, LAYOUT_STYLES.spaceBetween]}>
      <Row wraps style={[styles.baseline, LAYOUT_STYLES.shrink]}>
        <Text variant="figure" color="accent">
          {temperatureLabels[0]}
        </Text>
        <Text variant="heading">{temperatureLabels[1]}</Text>
      </Row>
      <Text variant="headline">{durationText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ baseline: { alignItems: 'baseline' } });
