import { mixRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const FLAKE_SPACING = 8.5;

function createOatFlake(context: ShapeContext): Piece {
  const doneness = context.random.getFloat(-0.3, 0.36);
  return createSolid(context, {
    halfLength: 16,
    halfWidth: 10,
    thickness: 2.5,
    bevel: 3,
    noiseOffset: 1,
    getDistance: (x, y) => getEllipseDistance(x, y, 16, 10),
    addRelief(point) {
      point.browning += doneness;
    },
    addDetail: (point) =>
      mixRamp(point, context.color, 0.8, 0.5 * smoothStep(1.8, 0.4, Math.abs(point.y))),
  });
}

/** Rolled oats baked into a clump. */
export const oatCluster: Shape = {
  coating: crisp,
  color: PALETTES.dough,
  createPiece(context) {
    const { random } = context;
    const flakeCount = Math.round(random.getFloat(8, 22));
    return createAssembly(
      Array.from({ length: flakeCount }, (_, index) => {
        const reach = FLAKE_SPACING * Math.sqrt(index);
        const angle = random.getAngle();
        return {
          piece: createOatFlake(context),
          pose: createPose(reach * Math.cos(angle), reach * Math.sin(angle), random.getAngle()),
          elevation: random.getFloat(0, 16),
        };
      }),
    );
  },
};

export const oatFlake: Shape = {
  coating: crisp,
  color: PALETTES.dough,
  createPiece: createOatFlake,
};
