import { mixRamp } from '../../../engine/color';
import { getEllipseDistance } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crisp } from '../coatings/smooth';
import { PALETTES } from '../palettes';

/** A thin, warped round: a chip or a slice of zucchini. `accent` colors the peel. */
export const slice: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random, accent = context.color } = context;
    const halfWidth = random.getFloat(44, 54);
    const halfLength = halfWidth * random.getFloat(1, 1.25);
    const curl = random.getOffset(0.0035);
    return createSolid(context, {
      halfLength,
      halfWidth,
      thickness: 4,
      bevel: 4,
      noiseOffset: 3,
      getDistance: (x, y) => getEllipseDistance(x, y, halfLength, halfWidth),
      addRelief(point, distance) {
        point.height +=
          4 + curl * (point.x ** 2 - point.y ** 2) + 2 * smoothStep(-14, -3, distance);
        point.browning = 0.13 - 0.08 * point.centrality;
      },
      addDetail: (point, distance) => mixRamp(point, accent, 0.68, smoothStep(-6, -3, distance)),
    });
  },
};
