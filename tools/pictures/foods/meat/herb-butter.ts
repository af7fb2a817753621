import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { herbFlecks } from '../general/toppings/dusted';
import type { Topping } from '../types';

/** A pat of herb butter melting in the middle of a piece. */
export const herbButterPat: Topping = {
  color: parseRamp('fcf0b4 f6e08c e8bc4c'),
  applyTexture(point, noise, ramp) {
    const flow = noise.sampleSmooth(point.x, point.y, 26);
    const distance = getLength(point.x + 8, point.y + 8) - 27 + 3 * flow;
    const puddle = smoothStep(17 + 16 * flow, 0, distance);
    mixRamp(point, ramp, 1, 0.45 * puddle);
    point.gloss += (1 - point.gloss) * puddle;
    if (distance > 0) return;
    point.height = point.bareHeight + 3 + 9 * getDomeProfile(distance, 12) + flow;
    mixRamp(point, ramp, 0.3 + 0.5 * smoothStep(-7, 0, distance));
    herbFlecks.applyTexture(point, noise, herbFlecks.color);
  },
};
