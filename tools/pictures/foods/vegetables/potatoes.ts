import { mixRamp } from '../../engine/color';
import { blendDistances, getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { VEGETABLE_PALETTES } from './palettes';

const FACET_COUNT = 5;
const HASSELBACK_SPACING = 15;
const FLESH = VEGETABLE_PALETTES['potato-flesh'];

/** An irregular chunk whose facets meet in browned ridges. */
export const roughChunk: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const facets = Array.from({ length: FACET_COUNT }, (_, index) => {
      const angle = (FULL_TURN * (index + context.random.getOffset(0.25))) / FACET_COUNT;
      return { x: Math.cos(angle), y: Math.sin(angle), offset: context.random.getFloat(32, 48) };
    });
    const getOutlineDistance = (x: number, y: number, rounding: number) => {
      let depth = 62 - getLength(x, y);
      for (const facet of facets)
        depth = blendDistances(depth, facet.offset - facet.x * x - facet.y * y, rounding);
      return -depth;
    };
    return createSolid(context, {
      halfLength: 62,
      halfWidth: 62,
      thickness: 8,
      bevel: 7,
      noiseOffset: 3,
      coreDepth: 40,
      getDistance: (x, y) => getOutlineDistance(x, y, 12),
      addRelief(point, distance) {
        const { x, y } = point;
        const ridge = getOutlineDistance(x, y, 12) - getOutlineDistance(x, y, 1);
        const crag = context.noise.sampleFractal(x, y, 13);
        point.height += Math.min(-distance, 19) + 1.4 * crag;
        point.browning = 0.06 * ridge + 0.13 * smoothStep(-12, -19, distance) + 0.12 * crag;
      },
    });
  },
};

export const hasselbackPotato: Shape = {
  coating: crisp,
  color: PALETTES['deep-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 112,
      halfWidth: 72,
      thickness: 44,
      bevel: 66,
      noiseOffset: 4,
      getDistance: (x, y) =>
        (getEllipseDistance(x, y, 112, 72) + getBoxDistance(x, y, 112, 72, 70)) / 2,
      addRelief(point) {
        point.browning = 0.16 + 0.22 * context.noise.sampleFractal(point.x, point.y, 34);
      },
      addDetail(point, distance) {
        const { x, y } = point;
        const fannedX = x * (1 + 0.00004 * y * y) + 2.5 * context.noise.sampleSmooth(x, y, 18, 90);
        const opening = 5 * smoothStep(-1, -26, distance) + 0.1;
        const cutDistance = getStripeDistance(fannedX, HASSELBACK_SPACING);
        point.height -= 2.2 * opening * smoothStep(opening, 0, cutDistance);
        mixRamp(point, FLESH, 0.45, smoothStep(opening + 0.5, opening - 1.5, cutDistance));
        mixRamp(point, context.color, 0.8, smoothStep(0.4 * opening, 0, cutDistance));
      },
    }),
};

export const gnocchi: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 46,
      halfWidth: 30,
      thickness: 22,
      bevel: 28,
      noiseOffset: 2,
      getDistance: (x, y) => getBoxDistance(x, y, 46, 30, 26),
      addRelief(point) {
        const ridge = Math.cos(point.x / 2.3) * smoothStep(0, 0.5, point.centrality);
        point.height += 1.5 * ridge;
        point.browning = 0.28 * point.centrality + 0.1 * ridge - 0.04;
      },
    }),
};
