import { BASE_TONE, mixRamp, parseRamp } from '../../engine/color';
import { getDomeProfile } from '../../engine/distance';
import { clampValue, FULL_TURN, getLength, smoothStep } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { PALETTES } from '../general/palettes';
import type { Coating, Texture, Topping } from '../types';

const BERRY_JUICE = parseRamp('94285c 5c1844 30143c 1c1230');
export const PISTACHIO = parseRamp('c4cc68 88a83c 5c842c a8bc54');
const BANANA = parseRamp('f8dc90 ecb458 c87430 8c3c1c');

/** The open crumb of a cut cake. */
export const applySpongeTexture: Texture = (point, noise, ramp) => {
  const { x, y } = point;
  const grain = noise.sampleFractal(x, y, 5);
  const cell = noise.sampleCells(x + 2 * grain, y, 8, 6.5);
  const pore = smoothStep(0.05 + 0.42 * cell.value, 0, cell.centerDistance);
  point.height += 0.55 * grain - 1.5 * pore;
  mixRamp(
    point,
    ramp,
    0.26 + point.browning + 0.1 * grain + 0.3 * pore + 0.08 * noise.sampleSmooth(x, y, 30),
  );
  setFinish(point, 0.3, 0.6);
};

/** A thick, glossy sauce. */
export const applySauceTexture: Texture = (point, noise, ramp) => {
  const flow = noise.sampleSmooth(point.x, point.y, 30, 40);
  point.height += 2.6 * flow;
  mixRamp(point, ramp, BASE_TONE - 0.1 * flow);
  setFinish(point, 1, 0.3);
};

/** The skin of a baked custard or cheesecake, with patches from the dark end of the palette. */
export const scorchedCustard: Coating = {
  raggedness: 0.3,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const swell = noise.sampleFractal(x, y, 38, 4);
    const scorch = smoothStep(-0.15, 0.75, swell) * smoothStep(0.1, 0.45, point.centrality);
    point.height += 2 * noise.sampleFractal(x, y, 30) + 1.2 * scorch;
    mixRamp(point, ramp, 0.2 + point.browning + 0.08 * swell + 0.68 * scorch);
    setFinish(point, 0.8, 0.6);
  },
};

/** Clumps of oat topping, with berries bubbling up between them and around the edge. */
export const berryCrumble: Coating = {
  raggedness: 1,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const grain = noise.sampleFractal(x, y, 7);
    const cover = noise.sampleFractal(x, y, 44, 3) + 0.95 * point.centrality - 0.62;
    if (cover < 0) {
      const berry = noise.sampleCells(x, y, 20);
      const dome = getDomeProfile(berry.centerDistance - 0.55, 0.55);
      point.height += 6 * dome - 4;
      mixRamp(point, BERRY_JUICE, 0.12 + dome * (0.35 + 0.5 * berry.value));
      setFinish(point, 1, 0.3);
      return;
    }
    const cell = noise.sampleCells(x + 3 * grain, y - 3 * grain, 16, 13);
    const clump = smoothStep(0.85, 0.1, cell.centerDistance) * (0.4 + cell.value);
    point.height += smoothStep(0, 0.15, cover) * (3 + 5 * clump) + grain;
    mixRamp(point, ramp, 0.14 + 0.34 * clump + 0.12 * grain);
    mixRamp(point, BERRY_JUICE, 0, smoothStep(0.1, 0, cover));
    setFinish(point, 0.3, 0.6);
  },
};

/** Shredded coconut, toasted where it stands highest. */
export const toastedCoconut: Coating = {
  raggedness: 4,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const angle = FULL_TURN * noise.sampleCells(x, y, 13).value;
    const along = x * Math.cos(angle) + y * Math.sin(angle);
    const across = y * Math.cos(angle) - x * Math.sin(angle);
    const shred = noise.sampleSmooth(along, across, 16, 3.2);
    const crag = noise.sampleSmooth(x, y, 19);
    point.height += 1.7 * shred + 4 * crag + 16 * point.centrality;
    mixRamp(
      point,
      ramp,
      0.1 + point.browning + 0.62 * point.centrality + 0.28 * shred + 0.3 * crag,
    );
    setFinish(point, 0.4, 0.7);
  },
};

/** A crust of powdered sugar that has split to show the dough. */
export const sugarCrinkle: Coating = {
  raggedness: 1,
  applyTexture(point, noise, ramp) {
    const { x, y } = point;
    const warp = noise.sampleFractal(x, y, 20, 3);
    const crust = smoothStep(
      0.08,
      0.2,
      noise.sampleCells(x + 4 * warp, y - 4 * warp, 31).borderDistance,
    );
    point.height += 2.6 * crust + 0.8 * warp;
    mixRamp(point, ramp, BASE_TONE + point.browning + 0.1 * warp);
    mixRamp(
      point,
      PALETTES.white,
      0,
      crust * clampValue(0.74 + 0.25 * warp + 0.25 * noise.sampleSmooth(x, y, 2)),
    );
    setFinish(point, 0.1, 0.6);
  },
};

/** Caramelized coins of banana, packed over the whole surface. */
export const caramelizedBanana: Topping = {
  color: BANANA,
  applyTexture(point, noise, ramp) {
    const ringSpacing = 54;
    const ringIndex = Math.round(getLength(point.x, point.y) / ringSpacing);
    const angleStep = FULL_TURN / Math.max(1, 6 * ringIndex);
    const angle = Math.round(Math.atan2(point.y, point.x) / angleStep) * angleStep;
    const x = point.x - ringIndex * ringSpacing * Math.cos(angle);
    const y = point.y - ringIndex * ringSpacing * Math.sin(angle);
    const grain = noise.sampleFractal(point.x, point.y, 22, 3);
    const reach = getLength(x, y) + 1.5 * grain;
    if (reach > 27 || point.centrality < 0.06) return;
    const seeds =
      smoothStep(4, 0, Math.abs(reach - 7)) * smoothStep(0, 1, Math.cos(6 * Math.atan2(y, x)));
    point.height = point.bareHeight + 2 + 4 * getDomeProfile(reach - 27, 6) + 0.8 * grain;
    mixRamp(point, ramp, 0.24 + 0.28 * grain + 0.45 * smoothStep(17, 27, reach) + 0.6 * seeds);
    setFinish(point, 0.92, 0.6);
  },
};
