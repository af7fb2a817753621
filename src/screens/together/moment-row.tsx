import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '../../domain/together/timeline';
import { useFontScale } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

type MomentRowProps = { moment: Moment; time: ReactNode; isPast?: boolean };

/** Widths at a font scale of 1. */
const TIME_COLUMN_WIDTH = 64;
const MIN_INSTRUCTIONS_WIDTH = 140;

export function MomentRow({ moment, time, isPast }: MomentRowProps) {
  const fontScale = useFontScale();
  return (
    <Row accessible wraps role="listitem" style={styles.row}>
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>
      <Column style={[styles.instructions, { flexBasis: MIN_INSTRUCTIONS_WIDTH * fontScale }]}>
        {moment.instructions.map(({ title }, index) => (
          <Text key={index} color={isPast ? 'muted' : 'text'}>
            {title}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: 0 },
  instructions: { flexGrow: 1, flexShrink: 1 },
});
