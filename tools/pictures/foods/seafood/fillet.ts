import { mixRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { getFraction, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { PALETTES } from '../general/palettes';
import type { Coating, Shape } from '../types';

const HALF_LENGTH = 160;
const FLAKE_WIDTH = 25;
const SPINE_Y = 12;

/** Bare cooked fish: chevron flakes, parting here and there under a caramelized top. */
export const flaked: Coating = {
  raggedness: 1,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 52);
    const grain = noise.sampleFractal(x, y, 8, 3);
    const chevron = 0.7 * Math.sqrt((y - SPINE_Y) ** 2 + 160) - 0.002 * y * y;
    const phase =
      (x + chevron + 7 * swell + 1.3 * grain) / FLAKE_WIDTH + 0.5 * noise.sampleSmooth(x, 0, 50);
    const acrossFlake = getFraction(phase);
    const parting = smoothStep(-0.3, 0.5, noise.sampleSmooth(3.3 * Math.round(phase), y, 1, 60));
    const gap = smoothStep(0.09 + 0.12 * parting, 0.01, Math.min(acrossFlake, 1 - acrossFlake));
    const crest = 4 * acrossFlake * (1 - acrossFlake);
    const top = smoothStep(0.04, 0.22, point.centrality + 0.05 * grain);
    const crust =
      0.17 +
      0.12 * crest +
      0.36 * smoothStep(-0.7, 1, swell + 0.3 * grain + 0.2 * crest) +
      point.browning;
    point.height += 1.4 * crest - 5 * gap * parting + 3 * swell + 0.4 * grain;
    mixRamp(point, ramp, 0.17 + 0.05 * grain + top * crust * (1 - gap * (0.4 + 0.6 * parting)));
    setFinish(point, 0.55 + 0.35 * top, 0.6);
  },
};

/** A portion of salmon or white fish. */
export const fillet: Shape = {
  coating: flaked,
  color: PALETTES.salmon,
  createPiece(context) {
    const { random } = context;
    const endSlant = random.getFloat(0.05, 0.22);
    return createSolid(context, {
      halfLength: HALF_LENGTH + 10,
      halfWidth: 84,
      thickness: 24,
      bevel: 20,
      noiseOffset: 4.5,
      coreDepth: 64,
      getDistance: (x, y) =>
        getBoxDistance(x + endSlant * y, y + 0.0005 * x * x - 5, HALF_LENGTH, 64 - 0.09 * x, 26),
      addRelief(point, distance) {
        const shoulder = smoothStep(14, 0, Math.abs(distance + 15));
        point.height +=
          9 * (1 - (point.y / 76) ** 2) - 0.03 * point.x * Math.min(1, 4 * point.centrality);
        point.browning = 0.1 * shoulder + 0.1 * smoothStep(90, HALF_LENGTH, Math.abs(point.x));
      },
    });
  },
};
