import { mixRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { rub } from '../general/coatings/rub';
import { seared } from '../general/coatings/seared';
import { crisp, fresh } from '../general/coatings/smooth';
import { createGrain } from '../general/garnishes/grains';
import { PALETTES } from '../general/palettes';
import { createSolid } from '../solid';
import type { Shape } from '../types';
import { MEAT_PALETTES } from './palettes';

const SHRED_RADIUS = 3.4;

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
      wobble: 9,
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

/** A fine shred of cabbage, scallion or ginger. It takes a color but no coating. */
export const fineShred: Shape = {
  coating: fresh,
  color: MEAT_PALETTES['pale-cabbage'],
  createPiece({ random, color }) {
    const halfLength = random.getFloat(36, 60);
    const bend = random.getOffset(26);
    const tone = random.getFloat();
    return {
      halfLength,
      halfWidth: Math.abs(bend) / 2 + SHRED_RADIUS,
      paintPoint(point) {
        const arch = 1 - (point.x / halfLength) ** 2;
        const distance = Math.abs(point.y + bend * (arch - 0.5)) - SHRED_RADIUS;
        if (distance > 0) return false;
        point.height = 7 * arch + 2 * getDomeProfile(distance, SHRED_RADIUS);
        mixRamp(point, color, tone);
        setFinish(point, 0.7, 0.9);
        return true;
      },
    };
  },
};

/** Finely diced onion, pickle or garlic. It takes a color but no coating. */
export const fineDice: Shape = {
  coating: fresh,
  color: PALETTES.white,
  createPiece: ({ random, color }) =>
    createGrain(random, { halfLength: 7, halfWidth: 5.5, color, roughness: 0.6, gloss: 0.85 }),
};

/** A thin oval of almond or garlic, toasted around its edge. */
export const toastedSliver: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 17,
      halfWidth: 11,
      thickness: 1.5,
      bevel: 2,
      wobble: 0.5,
      getDistance: (x, y) => getEllipseDistance(x, y, 16, 8.5 - 0.16 * x),
      addRelief(point, distance) {
        point.browning = 0.5 * smoothStep(-2.6, 0, distance) - 0.1;
      },
    }),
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
      wobble: 3,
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
