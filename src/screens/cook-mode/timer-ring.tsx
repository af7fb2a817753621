import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Countdown } from '../../containers/timers/countdown';
import { formatDuration } from '../../domain/text/format-duration';
import { getElapsedSec, getTotalSec, type Timer } from '../../domain/timers/timer';
import { useClockValue } from '../../state/timers/use-timers';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const VIEWBOX_SIZE = 100;
const STROKE_WIDTH = 5;
const CENTER = VIEWBOX_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

function ProgressArc({ timer }: { timer: Timer }) {
  const elapsedSec = useClockValue((nowMs) => Math.floor(getElapsedSec(timer, nowMs)));
  const arcLength = (CIRCUMFERENCE * elapsedSec) / getTotalSec(timer);
  return (
    <Circle
      {...CIRCLE_PROPS}
      stroke={useColors().accent}
      strokeLinecap="round"
      strokeDasharray={[arcLength, CIRCUMFERENCE]}
    />
  );
}

export function TimerRing({ timer, diameter }: { timer: Timer; diameter: number }) {
  const colors = useColors();
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg viewBox={`0 0 ${VIEWBOX_SIZE} ${VIEWBOX_SIZE}`}>
          <Circle {...CIRCLE_PROPS} stroke={colors.fill} />
          <ProgressArc timer={timer} />
        </Svg>
      </View>
      <Countdown
        timer={timer}
        variant="figureLarge"
        color="text"
        maxFontSizeMultiplier={1}
        style={{ fontSize: diameter / 4.6, lineHeight: diameter / 3.8 }}
      />
      <Text color="muted" maxFontSizeMultiplier={1.2}>
        {timer.state === 'paused' ? 'Paused' : `of ${formatDuration(getTotalSec(timer))}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
