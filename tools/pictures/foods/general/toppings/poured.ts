import { BASE_TONE, mixRamp, type Ramp } from '../../../engine/color';
import { getDomeProfile } from '../../../engine/distance';
import { setFinish } from '../../../engine/piece';
import type { Topping } from '../../types';
import { PALETTES } from '../palettes';

const BARE_MARGIN = 0.24;

function createPouredTopping(options: { color: Ramp; lumpiness: number; gloss: number }): Topping {
  const { color, lumpiness, gloss } = options;
  return {
    color,
    applyTexture(point, noise, ramp) {
      const flow = noise.sampleSmooth(point.x, point.y, 26);
      const lump = lumpiness * noise.sampleFractal(point.x, point.y, 9);
      const distance = BARE_MARGIN + 0.15 * flow + 0.04 * lump - point.centrality;
      if (distance > 0) return;
      point.height = point.bareHeight + 2 + 3 * getDomeProfile(distance, 0.1) + 0.9 * flow + lump;
      mixRamp(point, ramp, BASE_TONE + 0.1 * flow - 0.25 * lump);
      setFinish(point, gloss, 0.5);
    },
  };
}

export const icing = createPouredTopping({ color: PALETTES.white, lumpiness: 0.06, gloss: 0.78 });
export const sauce = createPouredTopping({ color: PALETTES.marinara, lumpiness: 1, gloss: 0.9 });
