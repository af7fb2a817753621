import { parseRamp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import { paintChunks } from '../builders/chunks';
import type { Topping } from '../types';

const BARE_MARGIN = 0.72;

/** A heap of salsa or other diced food along the middle of a piece. */
export const chopped: Topping = {
  color: parseRamp('f4ecd8 ee6a3c dc3c20 e04a28 c42c18 e85830 d8381e 4a8428'),
  applyTexture(point, noise, ramp) {
    const depth = point.centrality + 0.3 * noise.sampleSmooth(point.x, point.y, 15) - BARE_MARGIN;
    if (depth < 0) return;
    point.height += 3 + 4 * smoothStep(0, 0.25, depth);
    paintChunks(point, noise, ramp, 14);
  },
};
