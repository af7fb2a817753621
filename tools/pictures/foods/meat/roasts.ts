import { getLatticeDistance, getStripeDistance, smoothStep } from '../../engine/math';
import type { SurfacePoint } from '../../engine/piece';
import { createCarvedJoint } from '../builders/joint';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { rub } from '../general/coatings/rub';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { paintBeefFace, paintHerbedPorkFace, paintLambFace, paintMeatloafFace } from './cut-faces';
import { MEAT_PALETTES } from './palettes';

/** The grooves that the string leaves, which curve around the joint. */
function addStringMarks(point: SurfacePoint): void {
  const groove = smoothStep(9, 0, getStripeDistance(point.x - 0.004 * point.y ** 2, 44));
  point.height -= 4 * groove;
  point.browning = 0.1 - 0.16 * groove ** 3;
}

export function addDiamondScores(point: SurfacePoint): void {
  const along = point.x - 0.003 * point.y ** 2;
  const scoreDistance = getLatticeDistance(along, point.y, 48);
  const score = smoothStep(6, 1, scoreDistance) * smoothStep(0.05, 0.3, point.centrality);
  point.height -= 3 * score;
  point.browning = 0.2 * smoothStep(0, 0.4, point.centrality) - 0.36 * score - 0.04;
}

export const ROASTS: Record<string, Shape> = {
  'beef-joint': {
    coating: seared,
    color: PALETTES.beef,
    createPiece: (context) =>
      createCarvedJoint(context, {
        radius: 104,
        squareness: 0.15,
        bodyLength: 140,
        paintFace: paintBeefFace,
        addRelief: addStringMarks,
      }),
  },
  'lamb-joint': {
    coating: roastedSkin,
    color: MEAT_PALETTES['seared-beef'],
    createPiece: (context) =>
      createCarvedJoint(context, {
        radius: 98,
        squareness: 0,
        bodyLength: 150,
        paintFace: paintLambFace,
        addRelief: addStringMarks,
      }),
  },
  'pork-joint': {
    coating: roastedSkin,
    color: PALETTES['roast-chicken'],
    createPiece: (context) =>
      createCarvedJoint(context, {
        radius: 98,
        squareness: 0.1,
        bodyLength: 160,
        paintFace: paintHerbedPorkFace,
        addRelief: addDiamondScores,
      }),
  },
  'sliced-meatloaf': {
    coating: rub,
    color: MEAT_PALETTES['seared-beef'],
    createPiece: (context) =>
      createCarvedJoint(context, {
        radius: 88,
        squareness: 0.45,
        bodyLength: 170,
        paintFace: paintMeatloafFace,
      }),
  },
};
