import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { createThickCut } from '../builders/thick-cut';
import { crumb } from '../general/coatings/crumb';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { flaked } from './fillet';

const FILLET_HALF_LENGTH = 180;
const SWORDFISH_SKIN = parseRamp('8c9090 383c44');

/** One whole side of a small fish: a round shoulder, a seam down the middle and a narrow tail. */
export const taperedFillet: Shape = {
  coating: flaked,
  color: PALETTES['white-fish'],
  createPiece(context) {
    const getSpineOffset = (x: number, y: number) => y + 0.0004 * x * x - 4;
    return createSolid(context, {
      halfLength: FILLET_HALF_LENGTH + 8,
      halfWidth: 80,
      thickness: 16,
      bevel: 26,
      noiseOffset: 4,
      coreDepth: 50,
      getDistance(x, y) {
        const radius = 72 - 0.00095 * (x + 60) ** 2;
        return getBoxDistance(
          x + 0.12 * y,
          getSpineOffset(x, y),
          FILLET_HALF_LENGTH,
          radius,
          0.7 * radius,
        );
      },
      addRelief(point) {
        const spineDistance = Math.abs(getSpineOffset(point.x, point.y));
        const seam = smoothStep(7, 0, spineDistance);
        const flakeGap = smoothStep(5, 0, getStripeDistance(point.x + 0.7 * spineDistance, 25));
        point.height -= 2.2 * seam + 0.9 * flakeGap;
        point.browning += 0.06 * seam;
      },
    });
  },
};

/** A swordfish steak, with whorls of muscle, a dark bloodline and skin along its curved edge. */
export const fishSteak: Shape = {
  coating: seared,
  color: PALETTES['white-fish'],
  createPiece(context) {
    const { noise } = context;
    const getSkinDistance = (x: number, y: number) =>
      getEllipseDistance(x, y - 44, 150, 132 - 0.2 * x);
    return createThickCut(context, {
      halfSize: 164,
      wallHeight: 32,
      rotation: -0.3,
      domeHeight: 4,
      bevel: 12,
      topBrowning: 0.2,
      wallBrowning: -0.16,
      getDistance: (x, y) =>
        3 * noise.sampleSmooth(x, y, 45) -
        blendDistances(-getSkinDistance(x, y), 62 - y + 0.001 * x * x, 44),
      addTopDetail(point) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 10);
        const whorlRadius = getLength(Math.abs(x) - 62, 1.2 * (y - 12));
        point.height -= 0.6 * smoothStep(3, 0, getStripeDistance(whorlRadius + grain, 17));
        const bloodlineDistance =
          getEllipseDistance(x, y + 26 + 0.7 * Math.abs(x), 30, 9) + 2 * grain;
        mixRamp(point, PALETTES.brown, 0.2, 0.75 * smoothStep(3, -3, bloodlineDistance));
        mixRamp(
          point,
          SWORDFISH_SKIN,
          0.5 + 0.4 * grain,
          smoothStep(-11, -9, getSkinDistance(x, y) + grain),
        );
      },
    });
  },
};

/** A fritter shaped between two spoons, with pointed ends and a ridge along the top. */
export const quenelle: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 80,
      halfWidth: 40,
      thickness: 18,
      bevel: 26,
      noiseOffset: 2,
      getDistance: (x, y) => getLength(x, getLength(y, 8) + 66) - 106,
      addRelief(point) {
        const ridgeDistance = getLength(point.y + 9 - 0.0016 * point.x ** 2, 3);
        point.height += 14 - 0.4 * ridgeDistance - 0.001 * point.x ** 2;
        point.browning = 0.24 * smoothStep(14, 2, ridgeDistance) + 0.6 * point.browning;
      },
    }),
};
