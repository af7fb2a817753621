import { blendDistances, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { applySpongeTexture } from '../baked/textures';
import { createSolid } from '../builders/solid';
import { paintSpinachFilling } from '../builders/spinach-filling';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const RADIUS = 132;
const FACE_HALF_LENGTH = 76;
const FACE_HALF_HEIGHT = 38;
const FACE_Y = 44;

/** Half a calzone, with its cut face toward positive y. */
export const calzoneHalf: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece(context) {
    const { noise } = context;
    const getFaceDistance = (x: number, y: number) =>
      getEllipseDistance(x, y - FACE_Y, FACE_HALF_LENGTH, FACE_HALF_HEIGHT - 0.1 * x);
    const getArcDistance = (x: number, y: number) =>
      getEllipseDistance(x + FACE_HALF_LENGTH, y - FACE_Y, 2 * FACE_HALF_LENGTH + 16, RADIUS);
    const piece = createSolid(context, {
      halfLength: FACE_HALF_LENGTH + 18,
      halfWidth: 92,
      thickness: 8,
      bevel: 9,
      noiseOffset: 2,
      getDistance: (x, y) =>
        Math.min(
          getFaceDistance(x, y),
          Math.max(-blendDistances(-getArcDistance(x, y), x + FACE_HALF_LENGTH, 20), y - FACE_Y),
        ),
      addRelief(point) {
        const { x, y } = point;
        const depth = blendDistances(-getArcDistance(x, y) - 20, x + FACE_HALF_LENGTH, 20);
        const bulge = getDomeProfile(-depth, 44);
        const crimp =
          Math.sin(26 * Math.atan2(x + FACE_HALF_LENGTH, FACE_Y - y)) *
          smoothStep(-24, -16, getArcDistance(x, y));
        point.height += 26 * bulge + 2.6 * crimp;
        point.browning = 0.26 * bulge ** 2 + 0.14 * crimp - 0.06;
      },
      addDetail(point) {
        const { x, y } = point;
        const faceDistance = getFaceDistance(x, y) + 1.5 * noise.sampleFractal(x, y, 14);
        if (faceDistance > -2) return;
        point.height = 30 - 0.3 * (y - FACE_Y);
        if (faceDistance < -9) return paintSpinachFilling(point, noise, 0);
        point.browning = -0.12;
        applySpongeTexture(point, noise, PALETTES.cream);
      },
    });
    return { ...piece, isUpright: true };
  },
};
