import { mixRamp, parseRamp } from '../../../engine/color';
import { getStripeDistance, smoothStep } from '../../../engine/math';
import type { Topping } from '../../types';

const BAR_SPACING = 50;

export const grillMarks: Topping = {
  color: parseRamp('9c5418 5e280c 241008'),
  applyTexture(point, noise, ramp) {
    const grain = noise.sampleFractal(point.x, point.y, 7);
    const pressure = noise.sampleSmooth(point.x, point.y, 50);
    const barDistance =
      getStripeDistance(point.x - 0.7 * point.y, BAR_SPACING) + 2 * grain - 3 * pressure;
    const mark = smoothStep(12, 3, barDistance) * smoothStep(0.05, 0.25, point.centrality);
    point.height -= 1.4 * mark;
    mixRamp(point, ramp, mark * (0.66 + 0.25 * grain + 0.25 * pressure), smoothStep(0, 0.55, mark));
  },
};
