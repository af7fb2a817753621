import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Part, type Piece } from '../../engine/piece';
import { createRound } from '../builders/round';
import { createSolid } from '../builders/solid';
import { createThickCut } from '../builders/thick-cut';
import { createShapeContext } from '../food-pieces';
import { baked, crisp, fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const CRESCENT_RADIUS = 128;
const CROISSANT_SEGMENTS = [-3, 3, -2, 2, -1, 1, 0];
const HAM = parseRamp('f0b0a0 e08c80 c46860');

function createCroissantSegment(context: ShapeContext, segmentIndex: number): Part {
  const rank = Math.abs(segmentIndex);
  const halfLength = 42 - 3 * rank;
  const halfWidth = 68 - 15 * rank;
  const angle = 0.39 * segmentIndex;
  const piece = createSolid(context, {
    halfLength,
    halfWidth,
    thickness: 0.6 * halfWidth,
    bevel: 0.6 * halfWidth,
    noiseOffset: 2,
    coreDepth: 0.6 * halfWidth,
    getDistance: (x, y) => getBoxDistance(x, y, halfLength, halfWidth, 0.55 * halfWidth + 4),
    addRelief(point) {
      const layer = context.noise.sampleSmooth(point.x, point.y, 4.5, 70);
      point.height += 0.8 * layer;
      point.browning = 0.42 * smoothStep(0.05, 0.7, point.centrality) + 0.1 * layer - 0.22;
    },
  });
  const y = CRESCENT_RADIUS * (1 - Math.cos(angle)) - 36;
  return { piece, pose: createPose(CRESCENT_RADIUS * Math.sin(angle), y, angle), elevation: 14 };
}

function createRuffledSlice({ random }: ShapeContext, color: Ramp): Piece {
  const context = createShapeContext({ coating: fresh, color }, 0, random);
  const getRuffle = (x: number) => context.noise.sampleSmooth(x, 0, 24);
  return createSolid(context, {
    halfLength: 140,
    halfWidth: 80,
    thickness: 4,
    bevel: 4,
    noiseOffset: 3,
    getDistance: (x, y) =>
      getBoxDistance(x, y + 26 - 0.004 * x * x + 9 * getRuffle(x), 134, 32, 30),
    addRelief(point) {
      point.height += 4 * getRuffle(point.x);
    },
  });
}

/** A croissant with ham and cheese showing along its outer curve. */
export const filledCroissant: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createAssembly([
      { piece: createRuffledSlice(context, HAM), pose: createPose(0, -68), elevation: 2 },
      {
        piece: createRuffledSlice(context, PALETTES.mozzarella),
        pose: createPose(0, -52),
        elevation: 9,
      },
      ...CROISSANT_SEGMENTS.map((segmentIndex) => createCroissantSegment(context, segmentIndex)),
    ]),
};

/** A tall, square biscuit with a buttered top and sides that have split into layers. */
export const biscuit: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { noise, random, color } = context;
    return createThickCut(context, {
      halfSize: 88,
      wallHeight: 58,
      rotation: random.getFloat(0.4, 1.15),
      domeHeight: 10,
      bevel: 34,
      topBrowning: 0.34,
      wallBrowning: 0.02,
      getDistance: (x, y) => getBoxDistance(x, y, 64, 64, 36) + 3 * noise.sampleFractal(x, y, 30),
      addTopDetail(point) {
        point.height += 1.6 * noise.sampleSmooth(point.x, point.y, 24);
        point.gloss = 0.7;
      },
      addWallDetail(point, { depth }) {
        const grain = noise.sampleFractal(point.x, point.y, 10);
        const layer = noise.sampleSmooth(point.x, depth + 0.03 * grain, 80, 0.17);
        const split = smoothStep(-0.15, -0.55, layer);
        point.height += 2.4 * layer - 2.5 * split + 0.5 * grain;
        mixRamp(point, color, 0.04 + 0.2 * split + 1.6 * (depth - 0.45) ** 2);
        point.gloss = 0.2;
      },
    });
  },
};

/** A round of flatbread with a puffed rim. Toppings cover everything inside the rim. */
export const flatbread: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createRound(context, {
      radius: 170,
      thickness: 15,
      bevel: 16,
      noiseOffset: 5,
      coreDepth: 100,
      addRelief(point, distance) {
        const bubble = context.noise.sampleSmooth(point.x, point.y, 40);
        point.height += 3 * bubble - 7 * smoothStep(-14, -34, distance);
        point.browning = 0.14 + 0.26 * bubble;
      },
    }),
};
