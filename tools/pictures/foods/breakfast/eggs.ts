import { mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createRound } from '../builders/round';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const HALF_LENGTH = 60;
const HALF_WIDTH = 45;
const YOLK_RADIUS = 28;
const FRIED_RADIUS = 76;
const SAUSAGE_THICKNESS = 17;
const CRUST_THICKNESS = 10;
const EGG_WHITE = parseRamp('fffdf6 faf6ea f0e6cc');
const FIRM_YOLK = parseRamp('fbd858 f6bc2c ec9c18');
const GLOSSY_YOLK = parseRamp('fcc830 f8a814 e8840c');
const COOKED_SAUSAGE = parseRamp('cca07c b88462 a47050');

const getEggDistance = (x: number, y: number) =>
  getEllipseDistance(x, y * (1 + 0.0018 * x), HALF_LENGTH, HALF_WIDTH);

function paintFirmYolk(point: SurfacePoint, noise: Noise): void {
  const grain = noise.sampleFractal(point.x, point.y, 6);
  const reach = getLength(point.x + 7, point.y) + 0.7 * grain;
  const yolk = smoothStep(YOLK_RADIUS + 1, YOLK_RADIUS - 1, reach);
  point.height += yolk * (0.8 + 0.4 * grain);
  point.gloss = 0.6 - 0.35 * yolk;
  mixRamp(point, FIRM_YOLK, 0.7 - (0.55 * reach) / YOLK_RADIUS + 0.15 * grain, yolk);
}

/** An egg in its shell. */
export const wholeEgg: Shape = {
  coating: fresh,
  color: parseRamp('e8bc90 dca878 c48c5c'),
  createPiece: (context) =>
    createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: HALF_WIDTH + 2,
      thickness: 38,
      bevel: HALF_WIDTH,
      noiseOffset: 0,
      getDistance: getEggDistance,
      addDetail(point) {
        point.height = point.bareHeight;
        setFinish(point, 0.35, 0.4);
      },
    }),
};

/** Half a hard-cooked egg, cut side up. */
export const eggHalf: Shape = {
  coating: fresh,
  color: EGG_WHITE,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: HALF_WIDTH + 2,
      thickness: 18,
      bevel: 4,
      noiseOffset: 0.6,
      getDistance: getEggDistance,
      addDetail: (point) => paintFirmYolk(point, context.noise),
    }),
};

/** Half an egg inside rings of sausage and crumbs. */
export const scotchEggHalf: Shape = {
  coating: crumb,
  color: PALETTES['deep-golden'],
  createPiece(context) {
    const coatThickness = SAUSAGE_THICKNESS + CRUST_THICKNESS;
    const halfLength = HALF_LENGTH + coatThickness;
    const halfWidth = HALF_WIDTH + coatThickness;
    return createSolid(context, {
      halfLength,
      halfWidth,
      thickness: 24,
      bevel: CRUST_THICKNESS,
      noiseOffset: 2,
      getDistance: (x, y) => getEllipseDistance(x, y, halfLength, halfWidth),
      addDetail(point, distance) {
        if (distance > -CRUST_THICKNESS) return;
        point.height = point.bareHeight;
        if (getEggDistance(point.x, point.y) > 0) {
          paintChunks(point, context.noise, COOKED_SAUSAGE, 5);
        } else {
          point.height += 1.5;
          mixRamp(point, EGG_WHITE, 0.3);
          paintFirmYolk(point, context.noise);
        }
      },
    });
  },
};

/** A fried or baked egg. `accent` colors the edge of the white: browned lace or a sauce. */
export const friedEgg: Shape = {
  coating: fresh,
  color: EGG_WHITE,
  createPiece(context) {
    const { random, noise, accent = PALETTES.golden } = context;
    const yolkX = random.getOffset(12);
    return createRound(context, {
      radius: FRIED_RADIUS,
      thickness: 4,
      bevel: 10,
      noiseOffset: 9,
      addDetail(point, distance) {
        const { x, y } = point;
        const lace = noise.sampleFractal(x, y, 13);
        const edge = smoothStep(-13, 0, distance + 9 * lace);
        const yolkDistance = getLength(x - yolkX, y) - YOLK_RADIUS - 2;
        point.height += 4 * smoothStep(26, 4, yolkDistance) + lace * (0.3 + edge);
        mixRamp(point, accent, 0.4 * edge, edge);
        if (yolkDistance > 0) return;
        const dome = getDomeProfile(yolkDistance, YOLK_RADIUS);
        point.height += 12 * dome - 0.3 * lace;
        mixRamp(point, GLOSSY_YOLK, 1 - 0.75 * dome, smoothStep(0, -1.5, yolkDistance));
      },
    });
  },
};
