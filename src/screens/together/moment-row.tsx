import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Moment } from '../../domain/together/timeline';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

type MomentRowProps = { moment: Moment; time: ReactNode; isPast?: boolean };

const TIME_COLUMN_WIDTH = 64;

export function MomentRow({ moment, time, isPast }: MomentRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row role="listitem" style={styles.row}>
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>
      <Column style={LAYOUT_STYLES.fill}>
        {moment.instructions.map(({ title }, index) => (
          <Text key={index} color={isPast ? 'muted' : 'text'}>
            {title}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
