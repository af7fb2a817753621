import Vibrate from '@lucide/icons/icons/vibrate';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import { formatTurns, listRecipeTurns } from '../../domain/cooking/format-cook-plan';
import { formatMinutes } from '../../domain/text/format-duration';
import { Icon } from '../../ui/icon';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type ColorName, RADIUS, useColors } from '../../ui/theme';

function Segment({ durationMin, color }: { durationMin: number; color: ColorName }) {
  const colors = useColors();
  if (durationMin <= 0) return null;
  return <View style={[styles.segment, { flex: durationMin, backgroundColor: colors[color] }]} />;
}

export function CookTimeline({ recipe }: { recipe: Recipe }) {
  const { preheatMin, cookMin, restMin } = recipe;
  const turns = listRecipeTurns(recipe);
  const turnMinutes = turns.map((turn) => turn.atSec / 60);
  const captions = [
    preheatMin > 0 ? `Preheat ${formatMinutes(preheatMin)}` : 'No preheat',
    formatTurns(turns),
    restMin > 0 ? `Rest ${formatMinutes(restMin)}` : 'No rest',
  ];

  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        <Segment durationMin={preheatMin} color="outline" />
        {[...turnMinutes, cookMin].map((endMin, index) => (
          <Fragment key={index}>
            {index > 0 && <Icon icon={Vibrate} color="accent" size={18} />}
            <Segment durationMin={endMin - (turnMinutes[index - 1] ?? 0)} color="accent" />
          </Fragment>
        ))}
        <Segment durationMin={restMin} color="outline" />
      </Row>
      <Row wraps style={LAYOUT_STYLES.spaceBetween}>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted" style={LAYOUT_STYLES.shrink}>
            {caption}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
});
