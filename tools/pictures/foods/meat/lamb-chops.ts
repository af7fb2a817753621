import { mixRamp, parseRamp } from '../../engine/color';
import {
  blendDistances,
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
} from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createPose } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { paintMuscle } from './cut-faces';
import { MEAT_PALETTES } from './palettes';
import { createBone } from './ribs';

const T_BONE = parseRamp('d4b484 b08450 704420');

/** A loin chop: a rounded triangle split by a T-shaped bone, with fat along its sides. */
export const lambLoinChop: Shape = {
  coating: seared,
  color: MEAT_PALETTES['seared-beef'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 100,
      halfWidth: 90,
      thickness: 26,
      bevel: 16,
      noiseOffset: 5,
      coreDepth: 56,
      getDistance: (x, y) => getBoxDistance(x, y - 0.002 * (x + 30) ** 2 + 6, 98, 58 - 0.3 * x, 36),
      addDetail(point, distance) {
        const { x, y } = point;
        const grain = context.noise.sampleFractal(x, y, 12);
        const fat = smoothStep(-16, -10, distance + 3 * grain) * smoothStep(-70, -30, x);
        mixRamp(point, PALETTES['deep-golden'], 0.34 + 0.25 * grain, 0.9 * fat);
        const boneDistance =
          grain +
          blendDistances(
            getBoxDistance(x + 85, y + 2, 6, 44, 6),
            getBoxDistance(x + 42, y + 12 + 0.1 * x, 46, 2 - 0.04 * x, 3),
            16,
          );
        const bone = smoothStep(2, -1, boneDistance);
        point.height +=
          (point.bareHeight + 3 * getDomeProfile(boneDistance, 5) - point.height) * bone;
        mixRamp(point, T_BONE, 0.2 + 0.25 * grain + 0.5 * smoothStep(-3, 2, boneDistance), bone);
      },
    }),
};

/** A chop carved from a frenched rack, cut face up. The coating is the crust along its fat side. */
export const lambRackChop: Shape = {
  coating: crumb,
  color: parseRamp('d0c46c a0a840 74882c 54661e 3c4414'),
  createPiece(context) {
    const { noise } = context;
    const getFaceDistance = (x: number, y: number) =>
      blendDistances(
        getEllipseDistance(x + 72, y - 6, 58, 42),
        getEllipseDistance(x + 8, y - 26, 48, 14),
        30,
      );
    const meat = createSolid(context, {
      halfLength: 142,
      halfWidth: 62,
      thickness: 18,
      bevel: 14,
      noiseOffset: 2,
      getDistance: (x, y) =>
        blendDistances(getFaceDistance(x, y), getFaceDistance(x + 3, y + 18), 10),
      addDetail(point) {
        const { x, y } = point;
        const faceDistance = getFaceDistance(x, y) + 2 * noise.sampleSmooth(x, y, 8);
        if (faceDistance > 0 && y < 22) return;
        point.height = point.bareHeight + 1;
        paintMuscle(
          point,
          noise,
          MEAT_PALETTES['medium-beef'],
          0.08 + 0.85 * smoothStep(-24, 0, faceDistance),
        );
        mixRamp(point, PALETTES.beef, 0.2, smoothStep(-4, -1, faceDistance));
      },
    });
    const bone = {
      piece: createBone(noise, 74, 7),
      pose: createPose(66, 22, -0.14),
      elevation: 10,
    };
    return { ...meat, parts: [bone] };
  },
};
