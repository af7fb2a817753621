import { mixRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { getLatticeDistance, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating } from '../types';

/** The dry, wrinkled and freckled skin of a baked potato. */
export const potatoSkin: Coating = {
  raggedness: 0.6,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 36);
    const wrinkle = Math.abs(noise.sampleSmooth(x + 9 * swell, y, 12, 28));
    const freckle = smoothStep(0.4, 0.8, noise.sampleSmooth(x, y, 3.4));
    point.height += 1.5 * swell + 1.3 * wrinkle;
    mixRamp(point, ramp, 0.38 + point.browning + 0.2 * swell - 0.1 * wrinkle + 0.2 * freckle);
    setFinish(point, 0.5, 0.35);
  },
};

/** Cooked flesh that has been broken up with a fork. */
export const fluffy: Coating = {
  raggedness: 3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const grain = noise.sampleFractal(x, y, 7);
    const clump = 1 - noise.sampleCells(x + 4 * grain, y - 4 * grain, 20).centerDistance;
    point.height += 6 * clump + 1.1 * grain;
    mixRamp(point, ramp, 0.28 + 1.6 * point.browning - 0.12 * clump + 0.06 * grain);
    setFinish(point, 0.35, 0.9);
  },
};

/** The glossy skin of a pepper, tomato or eggplant, with a few charred patches. */
export const blisteredSkin: Coating = {
  raggedness: 0.2,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 34, 4);
    const wrinkle = Math.abs(noise.sampleSmooth(x + 8 * swell, y, 11, 36));
    const scorch = swell + point.browning;
    point.height += 0.8 * swell + 0.9 * wrinkle;
    mixRamp(point, ramp, 0.3 + 0.2 * scorch);
    mixRamp(point, PALETTES.char, 0.4 + 0.7 * scorch, 0.9 * smoothStep(0.3, 0.8, scorch));
    setFinish(point, 0.92, 0.5);
  },
};

function createPackedCoating(cellLength: number, cellWidth: number): Coating {
  return {
    raggedness: 2.5,
    applyTexture(point, noise, ramp) {
      const { x, y } = point;
      const swirl = noise.sampleSmooth(x, y, 34);
      const cell = noise.sampleCells(x, y + 12 * swirl, cellLength, cellWidth);
      const distance = Math.max(cell.centerDistance - 0.68, -cell.borderDistance);
      const dome = getDomeProfile(distance, 0.6);
      point.height += 0.32 * cellWidth * dome * (0.8 + cell.value) + 2 * swirl;
      mixRamp(point, ramp, 0.55 + point.browning - 0.45 * dome + 0.35 * cell.value);
      setFinish(point, 0.62, 0.6);
    },
  };
}

export const packedRice = createPackedCoating(14, 6);
export const packedBeans = createPackedCoating(22, 17);

/** Pressed soybeans, level with the cut face and paler than the marinade between them. */
export const tempeh: Coating = {
  raggedness: 1.4,
  applyTexture(point, noise, ramp) {
    const swell = noise.sampleFractal(point.x, point.y, 30, 4);
    const cell = noise.sampleCells(point.x, point.y, 14, 10);
    const soybean = smoothStep(0.55, 0.35, cell.centerDistance);
    point.height += 1.3 * soybean + 1.5 * swell;
    mixRamp(point, ramp, 0.4 + point.browning + 0.2 * swell - 0.3 * soybean * cell.value);
    setFinish(point, 0.7, 0.45);
  },
};

/** Glazed flesh scored in diamonds, with pale cuts between them. */
export const crosshatched: Coating = {
  raggedness: 0.6,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 26, 3);
    const cutDistance = getLatticeDistance(x, y, 46);
    const diamond = smoothStep(0, 8, cutDistance + 1.5 * swell);
    point.height += 5 * diamond + swell;
    mixRamp(point, ramp, diamond * (0.36 + 0.34 * swell) + point.browning);
    setFinish(point, 0.95, 0.5);
  },
};

/** Vegetables cooked down to a coarse mash. Each lump takes its own color from the palette. */
export const stewed: Coating = {
  raggedness: 3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const pulp = noise.sampleFractal(x, y, 16, 3);
    const cell = noise.sampleCells(x + 7 * pulp, y - 7 * pulp, 30, 22);
    const lump =
      smoothStep(0.75, 0.2, cell.centerDistance) * smoothStep(0, 0.25, cell.borderDistance);
    point.height += 7 * lump + 1.6 * pulp + 6 * noise.sampleSmooth(x, y, 70);
    mixRamp(point, ramp, 0.5 + 0.1 * pulp + 1.2 * lump * (cell.value - 0.5));
    setFinish(point, 0.9, 0.6);
  },
};
