import { mixRamp, parseRamp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, createUprightAssembly, setFinish } from '../../engine/piece';
import { paintChunks } from '../builders/chunks';
import { createJoint, type FacePainter } from '../builders/joint';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';
import { paintMuscle } from './cut-faces';
import { MEAT_PALETTES } from './palettes';
import { addDiamondScores } from './roasts';

const PASTRY_DEPTH = 12;
const DUXELLES = parseRamp('8c6844 5c4028 3c2818');
const PROSCIUTTO = parseRamp('d8907c b05c4c');

/** A puff pastry parcel cut in two, faces forward. `paintFilling` gets the depth inside the pastry. */
export function createHalvedPastry(squareness: number, paintFilling: FacePainter): Shape {
  const paintFace: FacePainter = (point, noise, depth, rise) => {
    if (depth > PASTRY_DEPTH) {
      paintFilling(point, noise, depth - PASTRY_DEPTH, rise);
      return;
    }
    const lamination = Math.sin(1.3 * depth + 3 * noise.sampleSmooth(point.x, point.y, 14));
    point.height += 1 + 0.5 * lamination;
    mixRamp(point, PALETTES['pale-golden'], 0.34 - 0.02 * depth - 0.08 * lamination);
    setFinish(point, 0.25, 0.7);
  };
  const options = {
    radius: 96,
    squareness,
    bodyLength: 118,
    paintFace,
    addRelief: addDiamondScores,
  };
  return {
    coating: baked,
    color: parseRamp('f4d890 e4b050 cc842c ac6020 7c3c12'),
    createPiece(context) {
      const halves = [-1, 1].map((side) => ({
        piece: createJoint({ ...context, noise: new Noise(context.random) }, options),
        pose: createPose(94 * side, 44 * side, Math.PI / 2 - 0.2 * side),
        elevation: 2,
      }));
      return createUprightAssembly(halves);
    },
  };
}

export const beefWellington = createHalvedPastry(0.15, (point, noise, depth) => {
  const grain = noise.sampleFractal(point.x, point.y, 12);
  if (depth < 4 + grain) mixRamp(point, PROSCIUTTO, 0.5 + grain);
  else if (depth < 17 + 3 * grain) paintChunks(point, noise, DUXELLES, 4);
  else
    paintMuscle(point, noise, MEAT_PALETTES['medium-beef'], 0.08 + 0.9 * smoothStep(44, 12, depth));
});
