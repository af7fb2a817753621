import { mixRamp } from '../../engine/color';
import { getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { createAssembly, createPose, setFinish, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const STRIP_COUNT = 7;
const STRIP_WIDTH = 42;
const CUT_FACE_WIDTH = 15;
const CUTLET_HALF_LENGTH = (STRIP_COUNT * STRIP_WIDTH) / 2;
const CUTLET_HALF_WIDTH = 86;

function createStrip(context: ShapeContext, centerX: number): Piece {
  const { noise } = context;
  const halfWidth = (STRIP_WIDTH + CUT_FACE_WIDTH) / 2;
  const getRimDistance = (x: number, y: number) =>
    getEllipseDistance(x + centerX, y, CUTLET_HALF_LENGTH, CUTLET_HALF_WIDTH - 0.08 * centerX);
  return createSolid(context, {
    halfLength: halfWidth,
    halfWidth: CUTLET_HALF_WIDTH + 12,
    thickness: 3,
    bevel: 4,
    noiseOffset: 1,
    getDistance: (x, y) => Math.max(Math.abs(x) - halfWidth, getRimDistance(x, y)),
    addRelief(point) {
      point.height += 20 * getDomeProfile(getRimDistance(point.x, point.y), 30);
      point.browning = 0.06 + 0.1 * noise.sampleSmooth(point.x + centerX, point.y, 50);
    },
    addDetail(point) {
      const { x, y } = point;
      const faceDepth = CUT_FACE_WIDTH - halfWidth - x + 1.5 * noise.sampleSmooth(centerX, y, 9);
      if (faceDepth < 0 || getRimDistance(x, y) > -7) return;
      const fiber = noise.sampleSmooth(x + centerX, y, 12, 4);
      point.height = point.bareHeight - 0.6 * faceDepth + 0.5 * fiber;
      mixRamp(point, PALETTES['white-meat'], 0.4 + 0.3 * fiber + 0.025 * faceDepth);
      setFinish(point, 0.66, 0.6);
    },
  });
}

/** A cutlet or boneless thigh cut crosswise into strips, each showing the meat inside. */
export const slicedCutlet: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece: (context) =>
    createAssembly(
      Array.from({ length: STRIP_COUNT }, (_, index) => {
        const centerX = (index + 0.5) * STRIP_WIDTH - CUTLET_HALF_LENGTH;
        return {
          piece: createStrip(context, centerX),
          pose: createPose(
            1.46 * centerX,
            context.random.getOffset(6),
            context.random.getOffset(0.04),
          ),
          elevation: 2,
        };
      }),
    ),
};
