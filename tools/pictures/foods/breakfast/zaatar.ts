import { mixRamp, parseRamp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import type { Topping } from '../types';

const OLIVE_OIL = parseRamp('d8ac3c');

/** A paste of dried herbs, ringed by the oil that seeps out of it. */
export const zaatarPaste: Topping = {
  color: parseRamp('a09438 6e7028 4c501e 3a3418 54281a'),
  applyTexture(point, noise, ramp) {
    const swirl = noise.sampleFractal(point.x, point.y, 36);
    const grain = noise.sampleFractal(point.x, point.y, 4);
    const depth = point.centrality + 0.07 * swirl;
    const coverage = smoothStep(0.2, 0.28, depth + 0.06 * grain);
    point.height += 0.7 * grain * coverage;
    point.gloss += 0.2 * coverage;
    mixRamp(point, OLIVE_OIL, 0, 0.7 * smoothStep(0.14, 0.22, depth));
    mixRamp(point, ramp, 0.36 + 0.25 * swirl + 0.45 * grain, coverage);
  },
};
