import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import { phyllo } from '../snacks/wrappers';
import type { Shape, ShapeContext } from '../types';
import { PISTACHIO } from './textures';

const HALF_LENGTH = 62;
const RADIUS = 25;
const COLUMN_COUNT = 2;
const ROW_COUNT = 5;

function createRoll(context: ShapeContext): Piece {
  const { noise } = context;
  return createSolid(context, {
    halfLength: HALF_LENGTH,
    halfWidth: RADIUS,
    thickness: 4,
    bevel: 5,
    noiseOffset: 2,
    getDistance: (x, y) => getBoxDistance(x, y, HALF_LENGTH, RADIUS, 9),
    addRelief(point) {
      const pleat = noise.sampleSmooth(point.x, point.y, 6, 44);
      point.height += 20 * getDomeProfile(Math.abs(point.y) - RADIUS - 3, RADIUS) + 2.4 * pleat;
      point.browning = 0.24 * pleat + 0.16 * point.centrality;
    },
    addDetail(point) {
      const { x, y } = point;
      point.gloss = 0.9;
      if (getEllipseDistance(x, y, 24, 15) + 12 * noise.sampleSmooth(x, y, 6) > 0) return;
      point.height = point.bareHeight + 4;
      paintChunks(point, noise, PISTACHIO, 6);
    },
  });
}

/** Rows of pleated phyllo rolls, each topped with chopped pistachios. */
export const baklavaRolls: Shape = {
  coating: phyllo,
  color: PALETTES.golden,
  createPiece: (context) =>
    createAssembly(
      Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
        const { random } = context;
        const column = (index % COLUMN_COUNT) - (COLUMN_COUNT - 1) / 2;
        const row = Math.floor(index / COLUMN_COUNT) - (ROW_COUNT - 1) / 2;
        return {
          piece: createRoll({ ...context, noise: new Noise(random) }),
          pose: createPose(
            2.2 * HALF_LENGTH * column + random.getOffset(5),
            2.1 * RADIUS * row,
            random.getOffset(0.05),
          ),
          elevation: 2,
        };
      }),
    ),
};
