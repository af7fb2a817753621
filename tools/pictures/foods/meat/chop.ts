import { mixRamp, parseRamp } from '../../engine/color';
import {
  blendDistances,
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
} from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const BONE = parseRamp('ecdab4 d0ac74 94602c 502a12');

const getBoneDistance = (x: number, y: number) =>
  getBoxDistance(x - 40, y - 62 + 0.0016 * (x - 10) ** 2, 116, 10, 7);

/** A rib chop: a round eye of meat, a tapering tail and the bone along one side. */
export const chop: Shape = {
  coating: seared,
  color: PALETTES.pork,
  createPiece(context) {
    const { noise } = context;
    const getEyeDistance = (x: number, y: number) => getEllipseDistance(x + 46, y + 10, 100, 80);
    return createSolid(context, {
      halfLength: 158,
      halfWidth: 96,
      thickness: 22,
      bevel: 17,
      noiseOffset: 3,
      coreDepth: 76,
      getDistance(x, y) {
        const meat = blendDistances(
          getEyeDistance(x, y),
          getEllipseDistance(x - 52, y - 26, 62, 30),
          40,
        );
        return blendDistances(meat, getBoneDistance(x, y), 8);
      },
      addRelief(point) {
        const { x, y } = point;
        const fatSeam = smoothStep(
          4,
          0,
          Math.abs(getEyeDistance(x, y) + 15 + 6 * noise.sampleSmooth(x, y, 36)),
        );
        point.height += 4 * point.centrality - 2 * fatSeam;
        point.browning = 0.1 + 1.5 * point.browning - 0.16 * fatSeam;
      },
      addDetail(point) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 16, 3);
        const boneDistance = getBoneDistance(x, y) - 1 + 1.5 * grain + 9 * smoothStep(40, -76, x);
        const bone = smoothStep(3, 0, boneDistance);
        point.height +=
          (point.bareHeight + 4 * getDomeProfile(boneDistance, 8) - point.height) * bone;
        mixRamp(point, BONE, 0.25 + 0.22 * grain + 0.5 * smoothStep(-6, 2, boneDistance), bone);
        point.gloss -= 0.3 * bone;
      },
    });
  },
};
