import { parseRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { clampValue, getLength, smoothStep } from '../../engine/math';
import { createPose, type Part, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { createGrain } from '../general/garnishes/grains';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { createLimb, type Chains, type Joint } from './limb';
import { FOLDED_WING, LEG_QUARTER, SPLAYED_LEG, TIED_DRUMSTICK, TUCKED_THIGH } from './limb-chains';

const TWINE = { halfLength: 44, halfWidth: 3.4, color: parseRamp('f0e4c8 e0d0ac') };

/** A limb and its mirror image across the bird's spine, which lies along x. */
function createLimbPair(context: ShapeContext, elevation: number, chains: Chains): Part[] {
  return [1, -1].map((side) => ({
    piece: createLimb(
      context,
      chains.map((chain) => chain.map(([x, y, radius]): Joint => [x, side * y, radius])),
    ),
    pose: createPose(),
    elevation,
  }));
}

/** Both breasts, tapering toward the tail at positive x, with a groove along the breastbone. */
function createBody(context: ShapeContext, thickness: number): Piece {
  return createSolid(context, {
    halfLength: 160,
    halfWidth: 116,
    thickness: 6,
    bevel: 10,
    noiseOffset: 2,
    getDistance: (x, y) => getEllipseDistance(x + 14, y, 144, 98 - 0.17 * x),
    addRelief(point) {
      const { x, y } = point;
      const fullness = clampValue(1 - ((x + 14) / 147) ** 2 - (y / (101 - 0.17 * x)) ** 2);
      const groove = smoothStep(34, 0, getLength(y, 5));
      point.height += (thickness - 9 * groove) * Math.sqrt(fullness);
      point.browning = 0.32 * fullness - 0.1 * groove - 0.12;
    },
  });
}

function createPoultryShape(createPiece: Shape['createPiece']): Shape {
  return { coating: roastedSkin, color: PALETTES['roast-chicken'], createPiece };
}

/** A roast chicken, breast up, with its wings folded and its legs tied. */
export const wholeBird = createPoultryShape((context) => ({
  ...createBody(context, 74),
  parts: [
    ...createLimbPair(context, 8, FOLDED_WING),
    ...createLimbPair(context, 0, TUCKED_THIGH),
    ...createLimbPair(context, 30, TIED_DRUMSTICK),
    ...[-0.14, 0.1].map((rotation) => ({
      piece: createGrain(context.random, TWINE),
      pose: createPose(156 + 20 * rotation, 0, Math.PI / 2 + rotation),
      elevation: 55,
    })),
  ],
}));

/** A bird with its backbone removed, pressed flat with its legs turned outward. */
export const spatchcockedBird = createPoultryShape((context) => ({
  ...createBody(context, 52),
  parts: [...createLimbPair(context, 8, FOLDED_WING), ...createLimbPair(context, 14, SPLAYED_LEG)],
}));

/** A thigh and drumstick joined at the knee. */
export const wholeLeg = createPoultryShape((context) => createLimb(context, LEG_QUARTER));
