import { mixRamp } from '../../../engine/color';
import { blendDistances } from '../../../engine/distance';
import { getLength, smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crisp } from '../coatings/smooth';
import { PALETTES } from '../palettes';

const getPeelDistance = (x: number, y: number) => getLength(x, y + 82) - 116;

/** A potato, squash or apple wedge: two cut faces meeting in a ridge. `accent` colors the peel. */
export const wedge: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random, noise, accent = context.color } = context;
    const ridgeY = random.getFloat(-16, -4);
    return createSolid(context, {
      halfLength: 96,
      halfWidth: 35,
      thickness: 5,
      bevel: 5,
      noiseOffset: 2,
      getDistance: (x, y) =>
        -blendDistances(-getPeelDistance(x, y), 330 - getLength(x, y - 300), 10),
      addRelief(point, distance) {
        const ridgeDistance = Math.abs(point.y - ridgeY);
        point.height += Math.max(0, 24 - 0.55 * getLength(ridgeDistance, 2) - 0.001 * point.x ** 2);
        point.browning =
          0.24 * smoothStep(7, 0, ridgeDistance) +
          0.16 * smoothStep(-8, 0, distance) +
          0.2 * smoothStep(50, 95, Math.abs(point.x));
      },
      addDetail(point) {
        const grain = noise.sampleSmooth(point.x, point.y, 5);
        mixRamp(
          point,
          accent,
          0.78 + 0.12 * grain,
          smoothStep(-9, -6, getPeelDistance(point.x, point.y) + grain),
        );
      },
    });
  },
};
