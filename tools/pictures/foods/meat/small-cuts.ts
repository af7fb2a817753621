import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { rub } from '../general/coatings/rub';
import { seared } from '../general/coatings/seared';
import type { Shape } from '../types';
import { MEAT_PALETTES } from './palettes';

/** A thin, rippled slice of meat, browned on its ridges and edges. */
export const shavedMeat: Shape = {
  coating: seared,
  color: MEAT_PALETTES['seared-beef'],
  createPiece(context) {
    const { random, noise } = context;
    const halfLength = random.getFloat(62, 84);
    const curvature = random.getOffset(0.003);
    return createSolid(context, {
      halfLength,
      halfWidth: 48,
      thickness: 5,
      bevel: 5,
      noiseOffset: 9,
      coreDepth: 30,
      getDistance: (x, y) => getBoxDistance(x + 0.3 * y, y + curvature * x * x, halfLength, 29, 18),
      addRelief(point, distance) {
        const ripple = noise.sampleSmooth(point.x + 0.5 * point.y, point.y, 36, 90);
        point.height += 6 + 9 * ripple;
        point.browning = 0.14 * ripple + 0.24 * smoothStep(-10, 0, distance) - 0.1;
      },
    });
  },
};

/** A log of ground meat with the dents of the fingers that shaped it. */
export const koftaLog: Shape = {
  coating: rub,
  color: MEAT_PALETTES['seared-beef'],
  createPiece(context) {
    const phase = context.random.getAngle();
    const getRidge = (x: number, y: number) => Math.sin((x + 0.3 * y) / 6.4 + phase);
    return createSolid(context, {
      halfLength: 86,
      halfWidth: 34,
      thickness: 26,
      bevel: 30,
      noiseOffset: 3,
      getDistance: (x, y) =>
        getBoxDistance(x, y, 84, 31 - 0.001 * x * x, 24) - 1.3 * getRidge(x, y),
      addRelief(point) {
        const ridge = getRidge(point.x, point.y);
        point.height += 2 * ridge + 1.2 * context.noise.sampleSmooth(point.x, point.y, 7);
        point.browning = 0.13 * ridge * point.centrality;
      },
    });
  },
};
