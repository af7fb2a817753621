import { mixRamp, parseRamp } from '../../../engine/color';
import { getStripeDistance, smoothStep } from '../../../engine/math';
import type { Topping } from '../../types';

const BAR_SPACING = 44;

/** Diagonal bars, browned where the food lay on the basket's grate. */
export const grateMarks: Topping = {
  color: parseRamp('a8601e 6c3210 3c1a0a'),
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const barDistance =
      getStripeDistance(x + 0.7 * y, BAR_SPACING) + 2 * noise.sampleFractal(x, y, 14, 3);
    const sear = smoothStep(11, 3, barDistance) * smoothStep(0.02, 0.2, point.centrality);
    point.height -= 1.2 * sear;
    mixRamp(point, ramp, sear * (0.6 + 0.4 * noise.sampleSmooth(x, y, 40)), sear);
  },
};
