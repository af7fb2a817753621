import { mixRamp, parseRamp } from '../../engine/color';
import { blendDistances, getEllipseDistance } from '../../engine/distance';
import { getLength, smoothStep } from '../../engine/math';
import { createPose, createUprightAssembly } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createPrism } from '../builders/prism';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const SPICED_LAMB = parseRamp('ac7448 8c5430 744024 5c301a 84502c 56702c');

/** A wedge of crisp pita, with ground meat showing along its two cut sides. */
export const stuffedPitaWedge: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const getCutDistance = (x: number, y: number) => 0.72 * (y - 40) + 0.66 * getLength(x, 4);
    const piece = createPrism(context, {
      halfLength: 96,
      halfWidth: 78,
      wallWidth: 40,
      getFaceDistance: (x, y) =>
        -blendDistances(-getCutDistance(x, y), -getEllipseDistance(x, y - 40, 136, 112), 6),
      addDetail(point) {
        const { x, y } = point;
        const cutDistance = getCutDistance(x, y) + 1.6 * context.noise.sampleSmooth(x, y, 14);
        mixRamp(point, PALETTES['pale-golden'], 0.25, smoothStep(-1, 1, cutDistance));
        if (cutDistance > 4 && cutDistance < 23) paintChunks(point, context.noise, SPICED_LAMB, 5);
      },
    });
    const pose = createPose(0, 0, context.random.getOffset(0.6));
    return createUprightAssembly([{ piece, pose, elevation: 0 }]);
  },
};
