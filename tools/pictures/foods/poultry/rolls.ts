import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, getLength, getStripeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createBlock } from '../builders/block';
import { paintChunks } from '../builders/chunks';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { PALETTES } from '../general/palettes';
import { bubbled } from '../snacks/wrappers';
import type { Shape } from '../types';

const FACE_RADIUS = 62;
const SPIRAL_PITCH = 27;
const HAM = parseRamp('eca494 d8786c b85850');
const TAQUITO_HALF_LENGTH = 150;
const TAQUITO_RADIUS = 25;
const SHREDDED_CHICKEN = parseRamp('f0dcb0 d8b478 f4e4b4 a4ac4c e4c488');

/** A thick slice of a breaded roll, with a spiral of chicken and ham around melted cheese. */
export const cordonBleuSlice: Shape = {
  coating: crumb,
  color: PALETTES['deep-golden'],
  createPiece(context) {
    const { noise, random } = context;
    const spiralOffset = random.getFloat(0, SPIRAL_PITCH);
    return createBlock({
      halfSize: FACE_RADIUS + 4,
      wallHeight: 40,
      getDistance: (x, y) => getLength(x, y) - FACE_RADIUS + 2.5 * noise.sampleFractal(x, y, 40),
      paintWall: context.applyCoating,
      paintTop(point, distance) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 8);
        if (distance + 1.5 * grain > -7) return context.applyCoating(point);
        const reach = getLength(x, y) + 5 * noise.sampleSmooth(x, y, 30);
        const turn = Math.atan2(y, x) / FULL_TURN;
        const hamDistance = getStripeDistance(
          reach + spiralOffset - SPIRAL_PITCH * turn,
          SPIRAL_PITCH,
        );
        const ham = smoothStep(6, 4, hamDistance) * smoothStep(48, 43, reach);
        const cheese = getDomeProfile(reach - 22, 9);
        point.height += 1.2 * ham + 0.5 * grain * (1 - cheese) + 4 * cheese;
        mixRamp(point, PALETTES['white-meat'], 0.15 + 0.2 * grain);
        mixRamp(point, HAM, 0.45 + 0.3 * grain, ham);
        mixRamp(point, PALETTES.mozzarella, 0.42, smoothStep(0, 0.3, cheese));
        setFinish(point, 0.65 + 0.3 * cheese, 0.6);
      },
    });
  },
};

/** A tightly rolled tortilla with open ends. */
export const taquito: Shape = {
  coating: bubbled,
  color: PALETTES.golden,
  createPiece(context) {
    const { noise } = context;
    return createSolid(context, {
      halfLength: TAQUITO_HALF_LENGTH,
      halfWidth: TAQUITO_RADIUS,
      thickness: TAQUITO_RADIUS,
      bevel: TAQUITO_RADIUS,
      noiseOffset: 1.5,
      getDistance: (x, y) => getBoxDistance(x, y, TAQUITO_HALF_LENGTH, TAQUITO_RADIUS, 18),
      addRelief(point) {
        const flapDepth = 12 - 0.003 * point.x ** 2 - point.y;
        const flap = smoothStep(-1, 1, flapDepth);
        point.height += 2.5 * flap;
        point.browning =
          0.3 * smoothStep(80, 135, Math.abs(point.x)) +
          0.24 * flap * smoothStep(9, 0, flapDepth) -
          0.08;
      },
      addDetail(point, distance) {
        const openingDistance = getEllipseDistance(
          Math.abs(point.x) - TAQUITO_HALF_LENGTH,
          point.y,
          30,
          24,
        );
        if (openingDistance > 0 || distance > -3) return;
        point.height -= 7;
        paintChunks(point, noise, SHREDDED_CHICKEN, 9);
      },
    });
  },
};
