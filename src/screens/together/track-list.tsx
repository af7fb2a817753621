import { type DimensionValue, StyleSheet, View } from 'react-native';

import type { Timeline } from '../../domain/together/timeline';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

type TrackListProps = {
  timeline: Timeline;
  /** The position of the progress marker. Omit it before the cook has started. */
  progressPercent?: number;
};

/** One bar for each dish, which shows when in the timeline it cooks. */
export function TrackList({ timeline, progressPercent }: TrackListProps) {
  const colors = useColors();

  function convertToPercent(seconds: number): DimensionValue {
    return `${(seconds / timeline.durationSec) * 100}%`;
  }

  return timeline.tracks.map((track, trackIndex) => (
    <Column key={trackIndex}>
      <Text variant="bodyStrong">{track.name}</Text>
      <Text variant="caption" color="muted">
        {track.settingText}
      </Text>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
        {track.batchIntervals.map(({ startSec, endSec }, batchIndex) => (
          <View
            key={batchIndex}
            style={[
              styles.interval,
              {
                backgroundColor: colors.accent,
                left: convertToPercent(startSec),
                width: convertToPercent(endSec - startSec),
              },
            ]}
          />
        ))}
        {progressPercent !== undefined && (
          <View
            style={[styles.marker, { backgroundColor: colors.text, left: `${progressPercent}%` }]}
          />
        )}
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  bar: { height: 10, marginTop: SPACING.sm, marginBottom: SPACING.xs, borderRadius: RADIUS.pill },
  interval: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill },
  marker: { position: 'absolute', top: -4, bottom: -4, width: 4, marginLeft: -2, borderRadius: 2 },
});
