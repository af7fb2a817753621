import { getEllipseDistance } from '../../../engine/distance';
import { FULL_TURN, smoothStep } from '../../../engine/math';
import { Noise } from '../../../engine/noise';
import {
  createAssembly,
  createPose,
  createUprightAssembly,
  type Part,
  type Piece,
} from '../../../engine/piece';
import { createCheeseSlice } from '../../builders/burger-layers';
import { createPrism, paintPeel } from '../../builders/prism';
import { createSolid } from '../../builders/solid';
import { createShapeContext } from '../../food-pieces';
import { crumb } from '../../general/coatings/crumb';
import { crisp } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import { meltedCheese } from '../../general/toppings/melted-cheese';
import { sauce } from '../../general/toppings/poured';
import type { Shape, ShapeContext } from '../../types';
import { VEGETABLE_PALETTES } from '../palettes';

const GRATIN_RINGS = [
  { radius: 150, sliceCount: 24 },
  { radius: 88, sliceCount: 15 },
  { radius: 30, sliceCount: 6 },
];

/** A thin slice that slopes up along x, so that a ring of them overlaps like shingles. */
function createGratinSlice(context: ShapeContext): Piece {
  const noise = new Noise(context.random);
  return createSolid(
    { ...context, noise },
    {
      halfLength: 46,
      halfWidth: 42,
      thickness: 3,
      bevel: 4,
      noiseOffset: 4,
      getDistance: (x, y) => getEllipseDistance(x, y, 46, 42),
      addRelief(point, distance) {
        const heat = noise.sampleFractal(point.x, point.y, 36, 3);
        point.height += 0.12 * point.x;
        point.browning = (0.42 + 0.4 * heat) * smoothStep(-22, 0, distance) + 0.2 * heat - 0.04;
      },
    },
  );
}

/** Concentric rings of sliced potato that fill a round dish. */
export const potatoGratin: Shape = {
  coating: crisp,
  color: PALETTES.mozzarella,
  createPiece: (context) =>
    createAssembly(
      GRATIN_RINGS.flatMap(({ radius, sliceCount }, ringIndex) =>
        Array.from({ length: sliceCount }, (_, index): Part => {
          const angle = (FULL_TURN * (index + context.random.getOffset(0.15))) / sliceCount;
          return {
            piece: createGratinSlice(context),
            pose: createPose(
              radius * Math.cos(angle),
              radius * Math.sin(angle),
              angle + Math.PI / 2,
            ),
            elevation: 6 + 4 * ringIndex,
          };
        }),
      ),
    ),
};

/** Three crumbed rounds with sauce and cheese between them, seen obliquely. */
export const eggplantStack: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece({ random, color }) {
    const parts = [0, 1, 2].flatMap((level): Part[] => {
      const isTop = level === 2;
      const toppings = isTop ? [sauce, meltedCheese] : [];
      const context = createShapeContext({ coating: crumb, color, toppings }, level, random);
      const radius = 112 - 8 * level;
      const round = createPrism(context, {
        halfLength: radius,
        halfWidth: 0.72 * radius,
        wallWidth: 16,
        getFaceDistance: (x, y) => getEllipseDistance(x, y, radius, 0.72 * radius),
        addDetail: (point, faceDistance) =>
          paintPeel(point, context.noise, VEGETABLE_PALETTES['eggplant-skin'], faceDistance - 4),
      });
      const y = 40 - 44 * level;
      const elevation = 22 * level;
      const roundPart = { piece: round, pose: createPose(random.getOffset(5), y), elevation };
      if (isTop) return [roundPart];
      return [
        roundPart,
        {
          piece: createCheeseSlice(context.noise, PALETTES.marinara),
          pose: createPose(-6, y + 12, 0.1, 0.76),
          elevation: elevation + 33,
        },
        {
          piece: createCheeseSlice(context.noise, PALETTES.mozzarella),
          pose: createPose(6, y + 6, -0.14, 0.7),
          elevation: elevation + 36,
        },
      ];
    });
    return createUprightAssembly(parts);
  },
};
