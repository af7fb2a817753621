import { getHeightAt } from '../../../engine/canvas';
import { getBaseColor, type Ramp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { createPose, type Piece } from '../../../engine/piece';
import type { Random } from '../../../engine/random';
import { drawPiece } from '../../../engine/stamp';
import { insetRegion, listRegionPositions } from '../../../layouts/region';
import type { Side } from '../../types';

type ScatteredOptions = {
  color: Ramp;
  /** The average distance between pieces, and from their centers to the edge of the region. */
  spacing: number;
  margin: number;
  /** The height of the heap, and the random height added to each piece. */
  thickness: number;
  looseness: number;
  createPiece: (random: Random) => Piece;
};

/** A low heap of many small pieces. They interpenetrate, because stacking them builds towers. */
export function createScatteredSide(options: ScatteredOptions): Side {
  const { spacing, margin, thickness, looseness, createPiece } = options;
  return {
    dominantColor: getBaseColor(options.color),
    drawSide({ canvas, random, region }) {
      const heap = insetRegion(region, margin);
      const placements = listRegionPositions(heap, spacing).map(({ x, y }) => {
        const pose = createPose(
          x + random.getOffset(0.7 * spacing),
          y + random.getOffset(0.7 * spacing),
          random.getAngle(),
        );
        const lift = thickness * smoothStep(10, -90, heap(pose)) + random.getFloat(0, looseness);
        return { pose, baseHeight: getHeightAt(canvas, pose) + lift };
      });
      for (const { pose, baseHeight } of placements)
        drawPiece(canvas, createPiece(random), pose, baseHeight);
    },
  };
}
