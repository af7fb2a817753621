import { parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { lump } from '../general/shapes/lump';
import type { Shape, ShapeContext } from '../types';

const STRAND_COUNT = 30;
const TOSTON_RADIUS = 74;

function createOnionStrand(context: ShapeContext): Piece {
  const halfLength = context.random.getFloat(32, 52);
  const bend = context.random.getFloat(0.006, 0.012);
  const doneness = context.random.getFloat(-0.08, 0.26);
  return createSolid(context, {
    halfLength,
    halfWidth: 34,
    thickness: 5,
    bevel: 5,
    noiseOffset: 1.5,
    getDistance: (x, y) => getBoxDistance(x, y + 6 - bend * x * x, halfLength, 5.5, 5),
    addRelief(point) {
      const tip = (point.x / halfLength) ** 2;
      point.height -= 14 * tip;
      point.browning = doneness + 0.36 * tip;
    },
  });
}

/** A nest of onion strands with dark tips. */
export const bhaji: Shape = {
  coating: crisp,
  color: PALETTES.curry,
  createPiece(context) {
    const { random } = context;
    const core = { piece: lump.createPiece(context), pose: createPose(), elevation: 0 };
    const strands = Array.from({ length: STRAND_COUNT }, () => {
      const pose = createPose(random.getOffset(32), random.getOffset(28), random.getAngle());
      const elevation = 32 - 0.4 * getLength(pose.x, pose.y) + random.getOffset(5);
      return { piece: createOnionStrand(context), pose, elevation };
    });
    return createAssembly([core, ...strands]);
  },
};

/** A smashed round of plantain: a smooth center inside a ring of split lobes. */
export const toston: Shape = {
  coating: crisp,
  color: parseRamp('fae490 f2cc58 dca034 a8681c 6c3c12'),
  createPiece(context) {
    const { noise } = context;
    const getSplit = (x: number, y: number) => {
      const reach = getLength(x, y) + 1;
      const ray =
        noise.sampleSmooth(x / reach, y / reach, 0.6) + 0.14 * noise.sampleSmooth(x, y, 12);
      return smoothStep(0.2, 0, Math.abs(ray)) * smoothStep(28, TOSTON_RADIUS, reach);
    };
    return createSolid(context, {
      halfLength: TOSTON_RADIUS + 4,
      halfWidth: TOSTON_RADIUS + 4,
      thickness: 9,
      bevel: 9,
      noiseOffset: 7,
      getDistance: (x, y) =>
        getLength(x, y) - TOSTON_RADIUS + 9 * getSplit(x, y) + 3 * noise.sampleSmooth(x, y, 13),
      addRelief(point) {
        const { x, y } = point;
        const crag = noise.sampleFractal(x, y, 17);
        const reach = getLength(x, y) + 5 * crag;
        const rim = smoothStep(28, 56, reach);
        const coreEdge = smoothStep(5, 0, Math.abs(reach - 34));
        const seed = smoothStep(0.4, 0.7, noise.sampleSmooth(x, y, 4)) * smoothStep(17, 9, reach);
        point.height += 2.6 * rim * crag - 4 * getSplit(x, y) - 1.5 * coreEdge;
        point.browning += rim * (0.17 + 0.36 * crag) + 0.2 * coreEdge + 0.6 * seed + 0.04;
      },
    });
  },
};
