import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { blendDistances, getDomeProfile } from '../../engine/distance';
import { getLength } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createAssembly, createPose, setFinish, type Piece } from '../../engine/piece';
import { crisp } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { createSolid } from '../solid';
import type { Shape } from '../types';

const HALF_LENGTH = 160;
const APEX_Y = -84;
const CUT_Y = 50;
const BREAD_CRUMB = parseRamp('f2e0b4 e6cc94 c8a460');

/** One band of the cut face, seen obliquely. `sag` is how far its lower edge oozes. */
function createCutBand(
  noise: Noise,
  options: { halfThickness: number; color: Ramp; sag: number; gloss: number },
): Piece {
  const { halfThickness, color, sag, gloss } = options;
  return {
    halfLength: HALF_LENGTH,
    halfWidth: halfThickness + 2 * sag,
    paintPoint(point) {
      const { x, y } = point;
      const ooze = sag * noise.sampleSmooth(x, 0, 26);
      const distance =
        getLength(Math.max(0, Math.abs(x) - HALF_LENGTH + 16), y - 0.7 * ooze) -
        halfThickness -
        Math.max(0, ooze);
      if (distance > 0) return false;
      const pore = (1 - gloss) * noise.sampleFractal(x, y, 5);
      point.height = 5 * getDomeProfile(distance, 6) + 1.1 * pore;
      mixRamp(point, color, 0.25 - 0.3 * pore);
      setFinish(point, gloss, 0.8);
      return true;
    },
  };
}

/** Half a toasted sandwich, cut face forward. `accent` colors the filling under the cheese. */
export const sandwich: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece(context) {
    const { random, noise, accent = PALETTES.cheddar } = context;
    const toast = createSolid(context, {
      halfLength: HALF_LENGTH + 10,
      halfWidth: -APEX_Y,
      thickness: 7,
      bevel: 8,
      wobble: 2,
      coreDepth: 50,
      getDistance: (x, y) =>
        -blendDistances(CUT_Y - y, 0.8 * (y - APEX_Y + 14) - 0.66 * getLength(x, 24), 14),
      addRelief(point) {
        const pore = Math.max(0, noise.sampleFractal(point.x, point.y, 5) - 0.25);
        const isCrust = point.centrality < 0.14 && point.y < CUT_Y - 8;
        point.height -= 1.6 * pore;
        point.browning = isCrust ? 0.42 : 0.5 * Math.min(point.centrality, 0.6) - 0.3 * pore;
      },
    });
    const bread = { halfThickness: 12, color: BREAD_CRUMB, sag: 1, gloss: 0.1 };
    const bands = [
      { ...bread, y: 52, elevation: 16 },
      { halfThickness: 7, color: PALETTES.cheddar, sag: 9, gloss: 0.85, y: 37, elevation: 20 },
      { halfThickness: 7, color: accent, sag: 4, gloss: 0.75, y: 26, elevation: 21 },
      { ...bread, y: 9, elevation: 24 },
    ].map((band) => ({
      piece: createCutBand(new Noise(random), band),
      pose: createPose(0, CUT_Y - 16 + band.y),
      elevation: band.elevation,
    }));
    return {
      ...createAssembly([...bands, { piece: toast, pose: createPose(0, -16), elevation: 16 }]),
      isUpright: true,
    };
  },
};
