import { mixRamp, parseRamp } from '../../engine/color';
import { getEllipseDistance, getTriangleDistance } from '../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const PICKLE = parseRamp('c8c060 98a038 62782a 3c5420');

/** A warped, speckled wedge of tortilla or pita. */
export const triangleChip: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random, noise, color } = context;
    const curl = random.getOffset(0.003);
    return createSolid(context, {
      halfLength: 70,
      halfWidth: 68,
      thickness: 3,
      bevel: 3,
      noiseOffset: 1.5,
      coreDepth: 42,
      getDistance: (x, y) => getTriangleDistance(x, y + 0.002 * x * x, 68, 66),
      addRelief(point) {
        const { x, y } = point;
        const blister = smoothStep(0.15, 0.8, noise.sampleSmooth(x, y, 21));
        point.height += 6 + curl * (x * x - 0.5 * y * y) + 2.2 * blister;
        point.browning = 0.2 * blister + 0.2 * smoothStep(30, 76, getLength(x, y - 20)) - 0.1;
      },
      addDetail(point) {
        const speck = smoothStep(0.55, 0.75, noise.sampleSmooth(point.x, point.y, 3));
        mixRamp(point, color, 0.75, 0.7 * speck);
      },
    });
  },
};

/** A torn piece of curly kale with a pale rib. */
export const kaleChip: Shape = {
  coating: crisp,
  color: parseRamp('84a840 4c7c2c 305a22 3c4c1a 50441a'),
  createPiece(context) {
    const { noise, color } = context;
    return createSolid(context, {
      halfLength: 78,
      halfWidth: 58,
      thickness: 3,
      bevel: 3,
      noiseOffset: 10,
      coreDepth: 44,
      getDistance: (x, y) =>
        getEllipseDistance(x, y, 62, 44) - 13 * Math.abs(noise.sampleFractal(x, y, 20)),
      addRelief(point) {
        const { x, y, centrality } = point;
        const frill = noise.sampleFractal(x, y, 15);
        point.height += 10 + 9 * noise.sampleSmooth(x, y, 44) + (8 - 6 * centrality) * frill;
        point.browning = 0.14 * centrality - 0.16 * frill;
      },
      addDetail(point) {
        const ribDistance = Math.abs(point.y + 6 * noise.sampleSmooth(point.x, 0, 60));
        const veinDistance = getStripeDistance(point.x - 0.9 * ribDistance, 24);
        const vein = Math.max(
          smoothStep(3, 1, ribDistance),
          0.55 * smoothStep(2, 0.4, veinDistance),
        );
        mixRamp(point, color, 0, vein * smoothStep(0.1, 0.5, point.centrality));
      },
    });
  },
};

/** A crinkle-cut pickle slice that shows through gaps in its breading. */
export const pickleChip: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 54,
      halfWidth: 48,
      thickness: 9,
      bevel: 9,
      noiseOffset: 2,
      getDistance: (x, y) => getEllipseDistance(x, y, 54, 48),
      addRelief(point) {
        point.height += 1.5 * Math.sin(point.x / 2.4);
      },
      addDetail(point, distance) {
        const { x, y, centrality } = point;
        const grain = context.noise.sampleFractal(x, y, 7);
        const wear = context.noise.sampleSmooth(x, y, 42) + 0.6 * grain + 0.8 * centrality;
        const gap = smoothStep(0.42, 0.8, wear);
        point.height += gap * (point.bareHeight - point.height);
        mixRamp(point, PICKLE, 0.25 + 0.6 * smoothStep(-14, -4, distance) + 0.1 * grain, gap);
        setFinish(point, 0.35 + 0.45 * gap, 0.6);
      },
    }),
};
