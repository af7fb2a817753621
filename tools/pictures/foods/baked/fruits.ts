import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { glaze } from '../general/coatings/glaze';
import { roasted } from '../general/coatings/roasted';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const HALF_RADIUS = 84;
const PEACH_SKIN = parseRamp('e0602c b83420 7c2014');
const APPLE_SKIN = parseRamp('c86c38 9c3c20 681e14');
const FIG_SKIN = parseRamp('84506c 583450 382038');
const FIG_PITH = parseRamp('f4e0b0 ecc890');
const FIG_RADIUS = 88;
const RING_RADIUS = 58;
const RING_HALF_WIDTH = 32;

type HollowPainter = (point: SurfacePoint, noise: Noise) => void;

/** Reduces the coating's relief, since a cut face is flatter than glazed meat. */
function flattenCoating(point: SurfacePoint): void {
  point.height += 0.6 * (point.bareHeight - point.height);
}

/** Half of a round fruit, cut side up, whose wrinkled skin shows around the face. */
function createFruitHalfShape(color: Ramp, skin: Ramp, paintHollow: HollowPainter): Shape {
  return {
    coating: glaze,
    color,
    createPiece: (context) =>
      createSolid(context, {
        halfLength: HALF_RADIUS,
        halfWidth: HALF_RADIUS,
        thickness: 34,
        bevel: 16,
        noiseOffset: 2,
        getDistance: (x, y) =>
          getLength(x, y) - HALF_RADIUS + (x > 0 ? 10 : 4) * smoothStep(26, 0, Math.abs(y)),
        addRelief(point, distance) {
          point.browning = 0.3 * smoothStep(-26, -8, distance) - 0.06;
        },
        addDetail(point, distance) {
          const grain = context.noise.sampleFractal(point.x, point.y, 16);
          flattenCoating(point);
          mixRamp(point, skin, 0.4 + 0.4 * grain, smoothStep(-10, -7, distance + grain));
          paintHollow(point, context.noise);
        },
      }),
  };
}

/** A roasted peach half with honey pooled where the pit was. */
export const peachHalf = createFruitHalfShape(
  parseRamp('fcd060 f8b03c ec8c28 c45c1a 7c3410'),
  PEACH_SKIN,
  (point, noise) => {
    const { x, y } = point;
    const pitDistance = getEllipseDistance(x, y, 33, 26);
    const fiber = noise.sampleSmooth(Math.atan2(y, x), pitDistance, 0.12, 40);
    mixRamp(point, PEACH_SKIN, 0.4, 0.85 * smoothStep(14 + 12 * fiber, -2, pitDistance));
    if (pitDistance > 0) return;
    point.height = point.bareHeight - 7 * smoothStep(0, -12, pitDistance);
    mixRamp(point, PALETTES.honey, 0.42, smoothStep(-2, -9, pitDistance));
    setFinish(point, 1, 0.4);
  },
);

/** A baked apple half with raisins under a toasted cap of marzipan and almonds. */
export const bakedAppleHalf = createFruitHalfShape(
  parseRamp('f4dc98 e8c070 d09844 a86428 70381a'),
  APPLE_SKIN,
  (point, noise) => {
    const { x, y } = point;
    const capDistance = getLength(x, y) - 38 + 4 * noise.sampleSmooth(x, y, 20);
    if (capDistance > 0) return;
    const cell = noise.sampleCells(x + 0.5 * y, y, 24, 13);
    const almond = smoothStep(0.46, 0.38, cell.centerDistance);
    point.height = point.bareHeight + 14 * getDomeProfile(capDistance, 22) + 2 * almond;
    mixRamp(point, PALETTES['deep-golden'], 0.42 + 0.25 * noise.sampleFractal(x, y, 14));
    mixRamp(point, PALETTES.cream, 0.2 + 0.5 * cell.value, almond);
    setFinish(point, 0.45, 0.6);
  },
);

/** A fig cut with a cross and opened into four petals. */
export const openedFig: Shape = {
  coating: glaze,
  color: parseRamp('c85c50 a43440 7c2038 541830'),
  createPiece(context) {
    const { noise } = context;
    const getPetalDistance = (x: number, y: number) => {
      const along = Math.max(Math.abs(x), Math.abs(y));
      const across = Math.min(Math.abs(x), Math.abs(y));
      return getLength(along - 32, across + 26) - 62;
    };
    return createSolid(context, {
      halfLength: FIG_RADIUS + 4,
      halfWidth: FIG_RADIUS + 4,
      thickness: 22,
      bevel: 14,
      noiseOffset: 3,
      getDistance: (x, y) => Math.min(getPetalDistance(x, y), getLength(x, y) - 78),
      addDetail(point) {
        const { x, y } = point;
        const petalDistance = getPetalDistance(x, y) + 2 * noise.sampleSmooth(x, y, 22);
        const seed = smoothStep(0.3, 0.15, noise.sampleCells(x, y, 6).centerDistance);
        point.height += smoothStep(2, -2, petalDistance) * (0.3 * getLength(x, y) - 6);
        mixRamp(point, FIG_PITH, 0.6, Math.max(0.45 * seed, smoothStep(-17, -9, petalDistance)));
        mixRamp(
          point,
          FIG_SKIN,
          0.4 + 0.4 * noise.sampleSmooth(x, y, 18),
          smoothStep(-5, -3, petalDistance),
        );
      },
    });
  },
};

/** A cored ring of pineapple with radial fibers and caramelized edges. */
export const glazedPineappleRing: Shape = {
  coating: glaze,
  color: parseRamp('fce880 f8d044 eca828 b86418 74340e'),
  createPiece: (context) =>
    createSolid(context, {
      halfLength: RING_RADIUS + RING_HALF_WIDTH + 2,
      halfWidth: RING_RADIUS + RING_HALF_WIDTH + 2,
      thickness: 14,
      bevel: 6,
      noiseOffset: 2.5,
      getDistance: (x, y) => Math.abs(getLength(x, y) - RING_RADIUS) - RING_HALF_WIDTH,
      addRelief(point, distance) {
        const { x, y } = point;
        const fiber = context.noise.sampleSmooth(Math.atan2(y, x), getLength(x, y), 0.075, 70);
        point.height += 1.2 * fiber;
        point.browning = 0.3 * smoothStep(-12, 0, distance) + 0.22 * fiber;
      },
      addDetail: flattenCoating,
    }),
};

/** A curved length of peeled banana, pressed until it splits along the middle. */
export const pressedBanana: Shape = {
  coating: roasted,
  color: parseRamp('fae8a8 f0cc70 dca448 b87428'),
  createPiece(context) {
    const getAcross = (x: number, y: number) => y + 0.0024 * x * x - 12;
    return createSolid(context, {
      halfLength: 118,
      halfWidth: 52,
      thickness: 20,
      bevel: 24,
      noiseOffset: 1.5,
      coreDepth: 32,
      getDistance: (x, y) =>
        getBoxDistance(x, getAcross(x, y), 112, 33 - 22 * smoothStep(30, 135, x), 13),
      addRelief(point) {
        const across =
          getAcross(point.x, point.y) + 2 * context.noise.sampleSmooth(point.x, point.y, 30);
        const split = smoothStep(4, 0, getStripeDistance(across, 18));
        point.height -= 2.2 * split;
        point.browning = 0.19 * point.centrality - 0.12 * split;
      },
    });
  },
};
