import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const HALF_LENGTH = 165;

/** A chicken breast or cutlet: a curved teardrop. */
export const cutlet: Shape = {
  coating: seared,
  color: PALETTES['roast-chicken'],
  createPiece: ({ noise, raggedness, applyCoating }) => ({
    halfLength: HALF_LENGTH + 8,
    halfWidth: 104,
    sinkDepth: 14,
    paintPoint(point) {
      const { x, y } = point;
      const along = x / HALF_LENGTH;
      const noiseOffset =
        5 * noise.sampleSmooth(x, y, 55) + 0.5 * raggedness * noise.sampleSmooth(x, y, 8);
      const across = (y + 26 * along * along - 10 + noiseOffset) / (80 - 28 * along);
      const fullness = 1 - along * along - across * across;
      if (fullness < 0) return false;
      point.height = 11 + 34 * Math.sqrt(fullness);
      point.browning = 0.16 * Math.sqrt(fullness) - 0.12;
      point.centrality = 1 - Math.sqrt(1 - fullness);
      applyCoating(point);
      return true;
    },
  }),
};
