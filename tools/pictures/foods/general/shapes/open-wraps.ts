import { parseRamp } from '../../../engine/color';
import { getEllipseDistance } from '../../../engine/distance';
import { getLength, getStripeDistance, smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { fresh } from '../coatings/smooth';
import { PALETTES } from '../palettes';
import { applyTortillaTexture } from '../sides/tortilla';

const TORTILLA_RADIUS = 128;

export const openTortilla: Shape = {
  coating: { raggedness: 0.6, applyTexture: applyTortillaTexture },
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: TORTILLA_RADIUS,
      halfWidth: TORTILLA_RADIUS,
      thickness: 2,
      bevel: 3,
      noiseOffset: 3,
      getDistance: (x, y) => getLength(x, 1.12 * y) - TORTILLA_RADIUS,
      addRelief(point) {
        point.height += 30 * Math.abs(point.y / TORTILLA_RADIUS) ** 3;
      },
    }),
};

/** A cupped leaf of soft lettuce, with veins that fan out from its pale stem. */
export const lettuceCup: Shape = {
  coating: fresh,
  color: parseRamp('e4ecb0 b4d468 84b440 58902c 386c1e'),
  createPiece(context) {
    const getFanAngle = (x: number, y: number) => Math.atan2(y, x + 150);
    const getFrill = (x: number, y: number) => context.noise.sampleFractal(x, y, 30);
    return createSolid(context, {
      halfLength: 142,
      halfWidth: 116,
      thickness: 2,
      bevel: 3,
      noiseOffset: 5,
      getDistance: (x, y) => getEllipseDistance(x, y, 130, 96 + 0.14 * x) + 7 * getFrill(x, y),
      addRelief(point, distance) {
        const { x, y } = point;
        const rim = smoothStep(-56, 4, distance);
        const vein = smoothStep(
          0.03,
          0,
          getStripeDistance(getFanAngle(x, y) + 0.02 * getFrill(x, y), 0.22),
        );
        point.height += rim * (16 + 8 * getFrill(x, y)) + vein;
        point.browning = 0.2 * rim + 0.0013 * x - 0.14 * vein - 0.06;
      },
    });
  },
};
