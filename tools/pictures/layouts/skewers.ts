import { mixRamp, parseRamp } from '../engine/color';
import { getBoxDistance, getDomeProfile } from '../engine/distance';
import { smoothStep } from '../engine/math';
import { createPose, setFinish, type Piece } from '../engine/piece';
import type { Random } from '../engine/random';
import type { SizedPiece } from '../foods/food-pieces';
import type { Layout } from './region';
import { arrangeRow } from './rows';

const SKEWER_COUNT = 4;
/** Above 1, because the thin ends of a skewer may reach over the rim. */
const SKEWER_SIZE = 1.05;
const BAMBOO = parseRamp('e2c48c c49a5c 6a4220');
const SKEWER_HALF_LENGTH = 258;
const THREADED_LENGTH = 410;
const MAXIMUM_THREADED_SCALE = 1.6;

function createSkewer(pieces: readonly SizedPiece[], random: Random): Piece {
  const spacing = THREADED_LENGTH / pieces.length;
  // One or two pieces are molded along the stick, like kofta; more are threaded crosswise.
  const isCrosswise = pieces.length > 2;
  const parts = pieces.map(({ piece, size }, index) => {
    const threadedSize = isCrosswise ? 1.2 * piece.halfWidth : 1.8 * piece.halfLength;
    const scale = size * Math.min(MAXIMUM_THREADED_SCALE, spacing / threadedSize);
    const rotation = isCrosswise ? Math.PI / 2 + random.getOffset(0.25) : 0;
    const x = (index + 0.5) * spacing - THREADED_LENGTH / 2 + 16;
    return {
      piece,
      pose: createPose(x, random.getOffset(4), rotation, scale),
      elevation: random.getFloat(2, 6),
    };
  });
  return {
    halfLength: SKEWER_HALF_LENGTH,
    halfWidth: 5,
    sinkDepth: 12,
    parts,
    paintPoint(point) {
      const tip = smoothStep(SKEWER_HALF_LENGTH - 40, SKEWER_HALF_LENGTH, point.x);
      const distance = getBoxDistance(point.x, point.y, SKEWER_HALF_LENGTH, 4.5 - 3.5 * tip, 1);
      if (distance > 0) return false;
      point.height = 12 + 4 * getDomeProfile(distance, 4);
      mixRamp(point, BAMBOO, 0.25 + 0.7 * tip);
      setFinish(point, 0.3, 0.1);
      return true;
    },
  };
}

export const arrangeSkewers: Layout = (stage, pieces) => {
  const count = Math.min(SKEWER_COUNT, pieces.length);
  const getStartIndex = (index: number) => Math.round((index * pieces.length) / count);
  const skewers = Array.from({ length: count }, (_, index) => ({
    piece: createSkewer(pieces.slice(getStartIndex(index), getStartIndex(index + 1)), stage.random),
    size: SKEWER_SIZE,
    foodIndex: 0,
  }));
  arrangeRow(stage, skewers);
};
