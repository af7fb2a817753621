import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile } from '../../engine/distance';
import { FULL_TURN, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, setFinish, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { glaze } from '../general/coatings/glaze';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';
import { paintMuscle } from './cut-faces';

const RIB_SPACING = 54;
const RIB_HALF_LENGTH = 112;
const CUT_FACE_WIDTH = 20;
const RIB_MEAT = parseRamp('d8a888 c48468 a45c40');
const BONE = parseRamp('f0e0bc d8b884 a06c38 5c3014');

/** A bare rib bone along x, scorched at both ends. */
export function createBone(noise: Noise, halfLength: number, radius: number): Piece {
  return {
    halfLength,
    halfWidth: radius,
    paintPoint(point) {
      const distance = getBoxDistance(point.x, point.y, halfLength, radius, 0.7 * radius);
      if (distance > 0) return false;
      const grain = noise.sampleFractal(point.x, 2 * point.y, 20, 3);
      point.height = radius * getDomeProfile(distance, radius) + 0.5 * grain;
      mixRamp(point, BONE, 0.22 + 0.25 * grain + 0.3 * smoothStep(-5, 0, distance));
      setFinish(point, 0.45, 0.4);
      return true;
    },
  };
}

/** Ribs joined side by side along x. The cut face at the positive end shows. */
function createRibSection(context: ShapeContext, ribCount: number): Piece {
  const { random } = context;
  const noise = new Noise(random);
  const halfLength = (ribCount * RIB_SPACING + CUT_FACE_WIDTH) / 2;
  const firstBoneX = RIB_SPACING / 2 - halfLength;
  const getCurvedX = (x: number, y: number) => x + 0.0009 * (y * y - RIB_HALF_LENGTH ** 2);
  const getRidge = (x: number, y: number) =>
    Math.cos((FULL_TURN * (getCurvedX(x, y) - firstBoneX)) / RIB_SPACING);
  const meat = createSolid(
    { ...context, noise },
    {
      halfLength: halfLength + 12,
      halfWidth: RIB_HALF_LENGTH + 5,
      thickness: 24,
      bevel: 20,
      noiseOffset: 3,
      getDistance: (x, y) =>
        getBoxDistance(getCurvedX(x, y), y, halfLength, RIB_HALF_LENGTH + 4 * getRidge(x, y), 16),
      addRelief(point) {
        const ridge = getRidge(point.x, point.y);
        point.height += 3.4 * ridge + 12 * (1 - (point.y / RIB_HALF_LENGTH) ** 2);
        point.browning -= 0.07 * ridge;
      },
      addDetail(point, distance) {
        const faceWidth =
          CUT_FACE_WIDTH * (1 - (point.y / RIB_HALF_LENGTH) ** 4) +
          3 * noise.sampleSmooth(point.x, point.y, 14);
        const faceDepth = getCurvedX(point.x, point.y) - halfLength + faceWidth;
        if (faceDepth > 0 && distance < -2)
          paintMuscle(point, noise, RIB_MEAT, smoothStep(9, -2, faceDepth));
      },
    },
  );
  const bones = Array.from({ length: ribCount }, (_, index) => ({
    piece: createBone(new Noise(random), RIB_HALF_LENGTH + 25, 9),
    pose: createPose(firstBoneX + index * RIB_SPACING, random.getOffset(5), Math.PI / 2),
    elevation: 6,
  }));
  return { ...meat, parts: bones };
}

/** A section of a rack of pork ribs, with two ribs cut off. */
export const ribRack: Shape = {
  coating: glaze,
  color: PALETTES.barbecue,
  createPiece: (context) =>
    createAssembly([
      { piece: createRibSection(context, 4), pose: createPose(-96), elevation: 2 },
      { piece: createRibSection(context, 1), pose: createPose(78, 8, 0.1), elevation: 2 },
      { piece: createRibSection(context, 1), pose: createPose(170, 26, 0.24), elevation: 2 },
    ]),
};
