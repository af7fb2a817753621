import { mixRamp, parseRamp } from '../../../engine/color';
import { blendDistances, getEllipseDistance } from '../../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../../engine/math';
import {
  createAssembly,
  createPose,
  createUprightAssembly,
  type Piece,
} from '../../../engine/piece';
import { CERAMIC_COLORS, createDish } from '../../../scene/vessels/ceramics';
import { toasted } from '../../breakfast/toast';
import { createLayerParts } from '../../builders/layers';
import { createRound } from '../../builders/round';
import { createSolid } from '../../builders/solid';
import { createFoodPiece } from '../../food-pieces';
import { fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import type { Shape, ShapeContext } from '../../types';
import { stewed } from '../coatings';
import { triangleSlab } from '../cuts/slabs';
import { saladLeaf } from '../small-pieces';
import { createStem } from '../stem';

const BOWL_SIZE = { radius: 136, wallWidth: 24, wallHeight: 26 };
const DIP_RADIUS = 116;
const OLIVE_OIL = parseRamp('f0b830 dc8c18');
const BREAD = { shape: triangleSlab, coating: toasted, color: PALETTES['pale-golden'] };

const wholeEggplant: Shape = {
  coating: fresh,
  color: parseRamp('74387c 4c205c 301440 1c0c28'),
  createPiece(context) {
    const body = createSolid(context, {
      halfLength: 130,
      halfWidth: 72,
      thickness: 42,
      bevel: 56,
      noiseOffset: 0.5,
      getDistance: (x, y) =>
        blendDistances(
          getEllipseDistance(x + 44, y, 82, 54),
          getEllipseDistance(x - 50, y - 0.0014 * x * x, 76, 32),
          26,
        ),
      addDetail(point) {
        const calyxDepth = point.x - 76 - 2.2 * getStripeDistance(point.y - 10, 22);
        if (calyxDepth < 0) return;
        point.height += 2;
        mixRamp(point, PALETTES.green, 0.55 - 0.01 * calyxDepth);
        point.gloss = 0.4;
      },
    });
    return {
      ...body,
      parts: [{ piece: createStem(context.noise), pose: createPose(138, 20, 0.2), elevation: 22 }],
    };
  },
};

/** The dip, with a ring of oil in the furrow that a spoon left. */
function createDipSurface(context: ShapeContext): Piece {
  return createRound(context, {
    radius: DIP_RADIUS,
    thickness: 12,
    bevel: 40,
    addDetail(point) {
      const flow = context.noise.sampleFractal(point.x, point.y, 40);
      const oil = smoothStep(8, 3, Math.abs(getLength(point.x, point.y) - 68) + 6 * flow);
      point.height += oil * (point.bareHeight - 2 - point.height);
      mixRamp(point, OLIVE_OIL, 0.5 + flow, 0.85 * oil);
    },
  });
}

/** A bowl of dip with bread, beside a whole eggplant. The coating and color apply to the dip. */
export const eggplantDip: Shape = {
  coating: stewed,
  color: parseRamp('d4ac60 b87c38 a8481c b83818 44202c'),
  createPiece(context) {
    const { random } = context;
    const cilantro = {
      foods: [{ shape: saladLeaf, count: 12, size: 0.22 }],
      radiusX: 26,
      radiusY: 26,
      elevation: 46,
    };
    const bowl = createAssembly([
      {
        piece: createDish(BOWL_SIZE, CERAMIC_COLORS.teal, random),
        pose: createPose(),
        elevation: 0,
      },
      { piece: createDipSurface(context), pose: createPose(), elevation: 10 },
      ...createLayerParts(cilantro, random),
    ]);
    const breadSlices = [0, 1, 2].map((index) => ({
      piece: createFoodPiece(BREAD, random),
      pose: createPose(140 - 36 * index, 74 + 14 * index, 0.4 * index - 0.9, 0.8),
      elevation: 40 + 10 * index,
    }));
    return createUprightAssembly([
      { piece: bowl, pose: createPose(-66, 0), elevation: 14 },
      {
        piece: createFoodPiece({ shape: wholeEggplant }, random),
        pose: createPose(112, -48, -2.05, 0.82),
        elevation: 12,
      },
      ...breadSlices,
    ]);
  },
};
