import { mixColor, parseColor, scaleColor, type Color } from '../engine/color';
import { getBoxDistance } from '../engine/distance';
import { getStripeDistance } from '../engine/math';
import { Noise } from '../engine/noise';
import { setFinish, type Piece } from '../engine/piece';
import type { Random } from '../engine/random';

export const CLOTH_COLORS: Readonly<Record<string, Color>> = {
  brick: parseColor('8c3c2c'),
  denim: parseColor('3f566c'),
  linen: parseColor('bcae94'),
  mustard: parseColor('c09a50'),
  olive: parseColor('626a44'),
  sage: parseColor('84988e'),
};

const THREAD_COLOR = parseColor('dcd6c8');
const HALF_LENGTH = 310;
const HALF_WIDTH = 210;
const FOLD_MARGIN = 20;

/** The opacity of the pale thread: border stripes, ticking and gingham. */
const WEAVE_PATTERNS: ((x: number, y: number) => number)[] = [
  (_x, y) => (Math.abs(Math.abs(y) - 140) < 26 && getStripeDistance(y, 20) < 4 ? 0.9 : 0),
  (_x, y) => (getStripeDistance(y, 26) < 2 ? 0.6 : 0),
  (x, y) => (getStripeDistance(x, 48) < 12 ? 0.35 : 0) + (getStripeDistance(y, 48) < 12 ? 0.35 : 0),
];

export function createCloth(color: Color, random: Random): Piece {
  const noise = new Noise(random);
  const getThreadOpacity = random.pickItem(WEAVE_PATTERNS);
  return {
    halfLength: HALF_LENGTH + FOLD_MARGIN,
    halfWidth: HALF_WIDTH + FOLD_MARGIN,
    paintPoint(point) {
      const fold = noise.sampleSmooth(
        point.x,
        point.y + 55 * noise.sampleSmooth(point.x, point.y, 200),
        300,
        55,
      );
      const x = point.x + 6 * fold;
      const y = point.y + 10 * fold;
      if (getBoxDistance(x, y, HALF_LENGTH, HALF_WIDTH, 6) > 0) return false;
      const weave = noise.sampleSmooth(x, y, 1.6, 12) + noise.sampleSmooth(x, y, 12, 1.6);
      point.height = 9 + 10 * fold + 0.15 * weave;
      mixColor(point, color);
      mixColor(point, THREAD_COLOR, getThreadOpacity(x, y));
      scaleColor(point, 1 + 0.09 * weave);
      setFinish(point, 0, 0);
      return true;
    },
  };
}
