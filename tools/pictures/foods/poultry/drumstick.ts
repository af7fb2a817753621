import { blendDistances } from '../../engine/distance';
import { clampValue, smoothStep } from '../../engine/math';
import type { Piece } from '../../engine/piece';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const BULB_X = -48;
const BULB_RADIUS = 47;
const SHANK_RADIUS = 14;

/** A bulb of meat tapering to a shank that ends in a two-lobed knuckle at `knuckleX`. */
export function createLeg(
  { random, noise, raggedness, applyCoating }: ShapeContext,
  knuckleX: number,
): Piece {
  const curvature = random.getOffset(0.0012);
  return {
    halfLength: knuckleX + 26,
    halfWidth: 64,
    sinkDepth: 7,
    paintPoint(point) {
      const x = point.x + 6 * noise.sampleSmooth(point.x, point.y, 45);
      const y = point.y + curvature * x * x + 6 * noise.sampleSmooth(point.y, point.x, 50);
      const radius =
        SHANK_RADIUS +
        (BULB_RADIUS - SHANK_RADIUS) * smoothStep(0.72 * knuckleX, -42, x) +
        0.4 * raggedness * noise.sampleSmooth(x, y, 8);
      const overshoot = x < BULB_X ? 0.9 * (BULB_X - x) : Math.max(0, x - knuckleX + 8);
      const meat = overshoot ** 2 + y * y - radius * radius;
      const knuckle = (x - knuckleX) ** 2 + (Math.abs(y) - 9) ** 2 - 210;
      const squaredThickness = -blendDistances(meat, knuckle, 160);
      if (squaredThickness < 0) return false;
      const thickness = Math.sqrt(squaredThickness);
      point.height = 12 + 0.85 * thickness;
      point.centrality = clampValue(squaredThickness / BULB_RADIUS ** 2);
      point.browning = 0.2 * smoothStep(knuckleX - 16, knuckleX + 14, x) + 0.003 * thickness - 0.07;
      applyCoating(point);
      return true;
    },
  };
}

export const drumstick: Shape = {
  coating: roastedSkin,
  color: PALETTES['roast-chicken'],
  createPiece: (context) => createLeg(context, 112),
};
