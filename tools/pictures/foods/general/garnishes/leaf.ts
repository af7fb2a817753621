import { mixRamp, type Ramp } from '../../../engine/color';
import { getStripeDistance, smoothStep } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import { setFinish, type Piece } from '../../../engine/piece';
import type { Random } from '../../../engine/random';

/** `ruffle` is 0 for a smooth edge and about 0.5 for a torn or frilly one. */
type LeafOptions = { halfLength: number; halfWidth: number; color: Ramp; ruffle: number };

export function createLeaf(random: Random, options: LeafOptions): Piece {
  const { halfLength, halfWidth, color, ruffle } = options;
  const noise = new Noise(random);
  const tone = random.getFloat(0.25, 0.62);
  const roll = random.getOffset(0.25);
  return {
    halfLength: halfLength * (1 + ruffle / 2),
    halfWidth: halfWidth * (1.1 + ruffle),
    sinkDepth: 0.3 * halfWidth,
    paintPoint(point) {
      const { x, y } = point;
      const along = x / halfLength;
      const across = Math.abs(y) / halfWidth;
      const crinkle = noise.sampleFractal(x, y, 0.7 * halfWidth + 2);
      if (across > (1 - along * along) * (1 - 0.3 * along) + ruffle * crinkle) return false;
      const sideVein = smoothStep(
        1.3,
        0,
        getStripeDistance(x - 1.1 * Math.abs(y), 0.36 * halfLength),
      );
      const vein = Math.max(smoothStep(0.09, 0.02, across), 0.5 * sideVein);
      const arch = across * (1.2 - across);
      point.height = 2 + halfWidth * (0.25 + 0.45 * arch + 0.09 * crinkle) + roll * y - 0.5 * vein;
      mixRamp(point, color, tone + 0.1 * crinkle - 0.2 * vein);
      setFinish(point, 0.56, 0.6);
      return true;
    },
  };
}
