import { BASE_TONE, mixRamp, parseRamp } from '../../engine/color';
import { getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating, Topping } from '../types';

const BLISTER = parseRamp('e8c47c c88c3c 8c501c 40220e');
const SLASH_SPACING = 58;

/** Scaly skin with browned blisters. The ramp runs from the belly to the back, at negative y. */
export const fishSkin: Coating = {
  raggedness: 0.5,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 40);
    const grain = noise.sampleFractal(x, y, 8);
    const scales = Math.sin(0.6 * (x + y) + grain) * Math.sin(0.6 * (x - y) + grain);
    const heat = 0.25 + 0.5 * swell + 0.22 * grain + 2 * point.browning;
    point.height += 1.8 * swell + 0.5 * grain + 0.16 * scales;
    mixRamp(point, ramp, 0.42 - y / 100 + 0.08 * grain + 0.05 * scales);
    mixRamp(point, BLISTER, 0.85 * heat, 0.9 * smoothStep(-0.1, 0.7, heat));
    setFinish(point, 0.85, 0.3);
  },
};

/** The wavy bars on a mackerel's back. */
export const mackerelBars: Topping = {
  color: parseRamp('3c4440 202422'),
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const barDistance = getStripeDistance(x + 0.4 * y + 8 * noise.sampleSmooth(x, y, 24, 15), 17);
    mixRamp(point, ramp, BASE_TONE, 0.85 * smoothStep(4.5, 2, barDistance) * smoothStep(4, -12, y));
  },
};

/** Three diagonal cuts through the skin, which gape to show the flesh. */
export const skinSlashes: Topping = {
  color: PALETTES['white-fish'],
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const along = x + 0.4 * y + 0.004 * y * y + 8;
    if (Math.abs(along) > 1.5 * SLASH_SPACING) return;
    const grain = noise.sampleSmooth(x, y, 7);
    const distance = getStripeDistance(along, SLASH_SPACING) - 7 * (1 - (y / 38) ** 2) + grain;
    const flesh = smoothStep(1, -1, distance);
    mixRamp(point, BLISTER, 0.7, 0.8 * smoothStep(7, 0, distance));
    mixRamp(point, ramp, 0.15 + 0.15 * grain, flesh);
    point.height -= 2.5 * smoothStep(1, -4, distance);
  },
};
