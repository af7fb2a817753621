import { mixRamp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, getStripeDistance, smoothStep } from '../../engine/math';
import type { Noise } from '../../engine/noise';
import type { SurfacePoint } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import type { Shape } from '../types';
import { fluffy, potatoSkin } from './coatings';
import { VEGETABLE_PALETTES } from './palettes';

const BAKED_SIZE = { halfLength: 124, halfWidth: 84 };
/** The hole where the two cuts meet, as a fraction of the potato. */
const CROSS_OPENING_RADIUS = 0.7;

type BurstOptions = {
  halfLength: number;
  halfWidth: number;
  /** Negative where the flesh shows, as a fraction of the potato's radius. */
  getCrackDistance: (point: SurfacePoint, noise: Noise) => number;
};

/** A whole potato whose skin has burst. `accent` colors the flesh. */
function createBurstPotato({ halfLength, halfWidth, getCrackDistance }: BurstOptions): Shape {
  return {
    coating: potatoSkin,
    color: VEGETABLE_PALETTES.russet,
    createPiece(context) {
      const { noise, accent = VEGETABLE_PALETTES['potato-flesh'] } = context;
      return createSolid(context, {
        halfLength,
        halfWidth,
        thickness: 0.5 * halfWidth,
        bevel: 0.8 * halfWidth,
        noiseOffset: 5,
        getDistance: (x, y) => getEllipseDistance(x, y, halfLength, halfWidth),
        addDetail(point) {
          const crackDistance = getCrackDistance(point, noise);
          mixRamp(point, context.color, 0.85, 0.6 * smoothStep(0.08, 0, crackDistance));
          if (crackDistance > 0) return;
          point.height = point.bareHeight - 7 - 14 * crackDistance;
          point.browning = 0.04 + 0.22 * smoothStep(-0.14, 0, crackDistance);
          fluffy.applyTexture(point, noise, accent);
        },
      });
    },
  };
}

/** A baked potato, cut in a cross and squeezed open. */
export const splitPotato = createBurstPotato({
  ...BAKED_SIZE,
  getCrackDistance({ x, y, centrality }, noise) {
    const { halfLength, halfWidth } = BAKED_SIZE;
    const angle = Math.atan2(y / halfWidth, x / halfLength);
    const angleOffset = getStripeDistance(
      angle + 0.45 * noise.sampleSmooth(x, y, 0.7 * halfWidth),
      FULL_TURN / 4,
    );
    return (
      (1 - centrality) * (angleOffset + 1.1 * CROSS_OPENING_RADIUS) -
      CROSS_OPENING_RADIUS +
      0.07 * noise.sampleFractal(x, y, 16)
    );
  },
});

/** A small potato, crushed until its skin tore into irregular patches. */
export const crackedPotato = createBurstPotato({
  halfLength: 70,
  halfWidth: 49,
  getCrackDistance({ x, y, centrality }, noise) {
    const warp = 4 * noise.sampleFractal(x, y, 14);
    const { borderDistance } = noise.sampleCells(x + warp, y - warp, 52);
    return 0.5 * borderDistance - 0.34 * centrality + 0.03;
  },
});
