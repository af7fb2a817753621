import { mixRamp, parseRamp } from '../../engine/color';
import { smoothStep } from '../../engine/math';
import { PALETTES } from '../general/palettes';
import type { Topping } from '../types';

const TOMATO_SEED = parseRamp('f4c458');

/** Pools of browned cheese, with the food showing between them. */
export const broiledCheese: Topping = {
  color: PALETTES.mozzarella,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const depth = noise.sampleFractal(x, y, 62) + 0.2;
    if (depth < 0) return;
    const coverage = smoothStep(0, 0.3, depth);
    const blister = coverage * smoothStep(-0.2, 0.85, noise.sampleFractal(y, x, 22, 3));
    const cheeseHeight = point.bareHeight + 4 + 2 * depth + 1.5 * blister;
    point.height += 0.8 * coverage * (cheeseHeight - point.height);
    point.gloss += coverage * (0.78 - point.gloss);
    mixRamp(point, ramp, 0.18 + 0.75 * blister, coverage);
  },
};

/** Icing that has melted into a warm bake and turned translucent where it is thin. */
export const meltedIcing: Topping = {
  color: PALETTES.white,
  applyTexture(point, noise, ramp) {
    const flow = noise.sampleSmooth(point.x, point.y, 58, 30);
    const depth = point.centrality + 0.3 * flow - 0.2;
    const coverage = smoothStep(0, 0.12, depth);
    point.height += 1.5 * coverage;
    point.gloss += coverage * (0.65 - point.gloss);
    mixRamp(point, ramp, 0.2, coverage * (0.55 + 0.4 * flow));
  },
};

/** Grated tomato, with its seeds, soaking into the food at its edge. */
export const tomatoPulp: Topping = {
  color: parseRamp('f09040 e45428 cc341a a82412'),
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const lump = noise.sampleFractal(x, y, 15, 3);
    const thickness = noise.sampleSmooth(x, y, 38);
    const coverage = smoothStep(0.2, 0.42, point.centrality + 0.2 * thickness + 0.12 * lump);
    const cell = noise.sampleCells(x + 3 * lump, y, 19, 13);
    const seed = coverage * smoothStep(0.18, 0.11, cell.centerDistance) * Number(cell.value > 0.4);
    point.height += coverage * (point.bareHeight + 3 + 2.2 * lump + 2 * thickness - point.height);
    point.gloss += coverage * (0.9 - point.gloss);
    mixRamp(point, ramp, 0.48 + 0.35 * lump + 0.35 * thickness, coverage);
    mixRamp(point, TOMATO_SEED, 0, seed);
  },
};
