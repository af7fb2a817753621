import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getDomeProfile, getSectorDistance } from '../../engine/distance';
import { getLatticeDistance, GOLDEN_ANGLE, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createBlock } from '../builders/block';
import { paintChunks } from '../builders/chunks';
import { createRound } from '../builders/round';
import { baked } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { bubbled, phyllo } from '../snacks/wrappers';
import type { Coating, Shape } from '../types';

const LID_HALF_SIZE = 78;
const BASTILLA_RADIUS = 108;
const QUESADILLA_RADIUS = 170;
const CHICKEN_AND_LEEK = parseRamp('e8c898 d4a468 ecd4a8 dcb47c a8bc54 78983c');
const CHICKEN_AND_CHEESE = parseRamp('fae4a0 f4c860 d47434 b8441c f8dc90 e09c58');

/** Pieces of chicken and leek, half sunk in a sauce of the coating's color. */
export const creamedChicken: Coating = {
  raggedness: 0.5,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const warp = noise.sampleFractal(x, y, 24);
    const cell = noise.sampleCells(x + 7 * warp, y - 7 * warp, 40, 32);
    const chunk =
      smoothStep(0.12, 0.34, cell.borderDistance) * smoothStep(0.75, 0.5, cell.centerDistance);
    point.height += 1.2 * warp + chunk * (6 + 0.7 * noise.sampleSmooth(x, y, 3, 14));
    mixRamp(point, ramp, 0.26 + point.browning + 0.08 * warp);
    mixRamp(point, CHICKEN_AND_LEEK, cell.value, 0.92 * chunk);
    setFinish(point, 0.85, 0.7);
  },
};

/** A risen square of puff pastry, scored with a lattice. */
export const pastryLid: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: ({ noise, color, applyCoating }) =>
    createBlock({
      halfSize: 1.4 * LID_HALF_SIZE,
      wallHeight: 30,
      rotation: 0.55,
      getDistance: (x, y) =>
        getBoxDistance(x, y, LID_HALF_SIZE, LID_HALF_SIZE, 14) + 2 * noise.sampleSmooth(x, y, 40),
      paintTop(point, distance) {
        const puff = getDomeProfile(-getLatticeDistance(point.x, point.y, 52), 12);
        point.height += 3.5 * puff + 8 * getDomeProfile(distance, 50);
        point.browning = 0.5 * puff ** 2 - 0.3;
        applyCoating(point);
        point.gloss = 0.75;
      },
      paintWall(point, { depth }) {
        const layer = noise.sampleSmooth(point.x, depth, 60, 0.13);
        point.height += 1.4 * layer;
        mixRamp(point, color, 0.2 + 0.25 * layer);
        setFinish(point, 0.35, 0.6);
      },
    }),
};

/** A round phyllo pie under powdered sugar and crossing lines of cinnamon. */
export const bastilla: Shape = {
  coating: phyllo,
  color: PALETTES['deep-golden'],
  createPiece: (context) =>
    createRound(context, {
      radius: BASTILLA_RADIUS,
      thickness: 36,
      bevel: 36,
      addRelief(point, distance) {
        const pleat = context.noise.sampleSmooth(Math.atan2(point.y, point.x), distance, 0.13, 70);
        point.height += 4 * pleat * smoothStep(-40, -8, distance);
      },
      addDetail(point, distance) {
        const speckle = context.noise.sampleSmooth(point.x, point.y, 1.8);
        const drift = context.noise.sampleFractal(point.x, point.y, 26);
        const dusting = smoothStep(-20, -44, distance + 12 * speckle + 6 * drift);
        const line = smoothStep(7, 2, getLatticeDistance(point.x, point.y, 58) + 3.5 * speckle);
        mixRamp(point, PALETTES.white, 0, dusting * (0.76 + 0.14 * drift));
        mixRamp(point, PALETTES.cinnamon, 0.88, line * smoothStep(-20, -28, distance));
        point.gloss *= 1 - dusting;
      },
    }),
};

/** A toasted wedge whose filling shows along the cut. */
export const quesadillaWedge: Shape = {
  coating: bubbled,
  color: PALETTES['pale-golden'],
  createPiece: ({ noise, color, pieceIndex, applyCoating }) =>
    createBlock({
      halfSize: 0.8 * QUESADILLA_RADIUS,
      wallHeight: 30,
      rotation: -Math.PI / 2 + 0.7 * Math.sin(GOLDEN_ANGLE * pieceIndex),
      getDistance: (x, y) =>
        getSectorDistance(x + 0.6 * QUESADILLA_RADIUS, y, QUESADILLA_RADIUS, 0.56) +
        2 * noise.sampleSmooth(x, y, 36),
      paintTop(point, distance) {
        point.height += 6 * getDomeProfile(distance, 40);
        point.browning =
          0.42 * smoothStep(-0.2, 0.8, noise.sampleFractal(point.x, point.y, 28, 3)) + 0.04;
        applyCoating(point);
      },
      paintWall(point, { depth }) {
        paintChunks(point, noise, CHICKEN_AND_CHEESE, 13);
        mixRamp(point, color, 0.25, smoothStep(0.33, 0.38, Math.abs(depth - 0.5)));
      },
    }),
};
