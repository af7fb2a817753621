import type { Piece } from '../../engine/piece';
import { glaze } from '../general/coatings/glaze';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { createLeg } from './drumstick';

const FLAT_HALF_LENGTH = 96;
const DRUMETTE_KNUCKLE_X = 85;

function createFlat({ noise, applyCoating }: ShapeContext): Piece {
  return {
    halfLength: 108,
    halfWidth: 58,
    sinkDepth: 6,
    paintPoint(point) {
      const along = (point.x + 7 * noise.sampleSmooth(point.x, point.y, 30, 20)) / FLAT_HALF_LENGTH;
      const alongSquared = along * along;
      const tip = alongSquared * alongSquared;
      const radius = 44 - 20 * alongSquared - 6 * along;
      const across =
        (point.y + 5 * noise.sampleSmooth(point.x, point.y, 40) + 12 * alongSquared - 5) / radius;
      const fullness = 1 - tip * tip - across * across;
      if (fullness < 0) return false;
      const grooveBetweenBones = Math.cos(6.3 * across);
      point.height = 12 + Math.sqrt(fullness) * (0.6 * radius - 2 * grooveBetweenBones);
      point.browning = 0.22 * tip - 0.05 * grooveBetweenBones;
      point.centrality = fullness;
      applyCoating(point);
      return true;
    },
  };
}

/** Two drumettes for each flat. */
export const wing: Shape = {
  coating: glaze,
  color: PALETTES.sticky,
  createPiece: (context) =>
    context.pieceIndex % 3 === 0 ? createFlat(context) : createLeg(context, DRUMETTE_KNUCKLE_X),
};
