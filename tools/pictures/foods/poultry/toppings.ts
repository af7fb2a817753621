import { mixRamp, parseRamp } from '../../engine/color';
import { getFraction, getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import type { Topping } from '../types';

const SLASH_SPACING = 40;
const WRAP_SPACING = 62;
const WRAP_HALF_LENGTH = 2 * WRAP_SPACING;
const RENDERED_FAT = parseRamp('e8b878 c8843c');

/** Diagonal cuts that opened in the heat. The color is that of the meat inside. */
export const knifeSlashes: Topping = {
  color: parseRamp('f0d4a0 dca060 9c5420'),
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const grain = noise.sampleFractal(x, y, 12);
    const halfWidth = 6 * smoothStep(0.3, 0.85, point.centrality);
    const distance = getStripeDistance(x - 0.45 * y + 1.5 * grain, SLASH_SPACING) - halfWidth;
    const opening = smoothStep(0, -4, distance);
    point.height -= 4.5 * opening;
    mixRamp(point, ramp, 1 - 0.7 * opening + 0.2 * grain, smoothStep(0, -1.5, distance));
  },
};

/** Blackened patches of marinade. */
export const blackenedPatches: Topping = {
  color: parseRamp('7c3812 44200e 1e100a'),
  applyTexture(point, noise, ramp) {
    const scorch = noise.sampleFractal(point.x, point.y, 24, 4) + point.browning;
    mixRamp(point, ramp, 1.5 * (scorch - 0.3), 0.92 * smoothStep(0.2, 0.65, scorch));
  },
};

/** Overlapping turns of bacon or prosciutto around the middle of a piece. */
export const curedWrap: Topping = {
  color: parseRamp('cc7c48 a44c28 7c3018 481a0c'),
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const along = x + 0.3 * y + 4 * noise.sampleSmooth(x, y, 34);
    if (Math.abs(along) > WRAP_HALF_LENGTH) return;
    const overlap = getFraction(along / WRAP_SPACING);
    const grain = noise.sampleFractal(x, y, 11, 3);
    const fat = smoothStep(0.1, 0.45, noise.sampleSmooth(along, y, 15, 150) + 0.12 * grain);
    const crispEdge = smoothStep(0.78, 1, overlap);
    point.height = point.bareHeight + 4 + 4 * overlap + 0.9 * grain + fat;
    mixRamp(
      point,
      ramp,
      0.36 + 0.16 * grain + 0.25 * noise.sampleSmooth(x, y, 40) + 0.45 * crispEdge,
    );
    mixRamp(point, RENDERED_FAT, 0.5 + 0.5 * grain, 0.8 * fat * (1 - crispEdge));
    setFinish(point, 0.82, 0.5);
  },
};
