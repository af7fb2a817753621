import { StyleSheet } from 'react-native';

import { LAYOUT_STYLES, Row } from './layout';
import { Text } from './text';
import { useWindowLayout } from './window-layout';

type FryerReadoutProps = { temperatureLabels: [string, string]; durationText: string };

/** The top line of a FryerPanel: both temperatures and the time. */
export function FryerReadout({ temperatureLabels, durationText }: FryerReadoutProps) {
  const { isNarrow } = useWindowLayout();
  return (
    <Row accessible wraps style={[styles.baseline, LAYOUT_STYLES.spaceBetween]}>
      <Row wraps style={[styles.baseline, LAYOUT_STYLES.shrink]}>
        <Text variant="figure" color="accent">
          {temperatureLabels[0]}
        </Text>
        <Text variant={isNarrow ? 'captionStrong' : 'heading'}>{temperatureLabels[1]}</Text>
      </Row>
      <Text variant={isNarrow ? 'heading' : 'headline'}>{durationText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ baseline: { alignItems: 'baseline' } });
