import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, getStripeDistance, smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { setFinish, type SurfacePoint } from '../../engine/piece';
import type { FacePainter } from '../builders/joint';
import { PALETTES } from '../general/palettes';
import { MEAT_PALETTES } from './palettes';

const FAT = parseRamp('e8d0a8 d4b07c b08044');
const GROUND_BEEF = parseRamp('b88c6c 9c6c4c 84543c 6c402c');
const ROAST_LAMB = parseRamp('b47468 b08470 9c7c64 7c5c44');
const HERB_PASTE = parseRamp('a8a454 68782c 40501c');

/** Paints muscle cut across the grain. `doneness` is the position along `ramp`. */
export function paintMuscle(point: SurfacePoint, noise: Noise, ramp: Ramp, doneness: number): void {
  const { x, y } = point;
  const grain = noise.sampleFractal(x, y, 18, 3);
  const fiber = noise.sampleSmooth(x + 0.5 * y + 3 * grain, y, 3.4, 12);
  const seamDistance = noise.sampleCells(x + 7 * grain, y + 5 * grain, 60, 84).borderDistance;
  const seam =
    smoothStep(0.06, 0, seamDistance) * smoothStep(-0.2, 0.5, noise.sampleSmooth(x, y, 50));
  point.height += 0.4 * fiber + 0.5 * grain - 0.6 * seam;
  mixRamp(point, ramp, doneness + 0.1 * fiber + 0.09 * grain);
  mixRamp(point, FAT, 0.4, 0.4 * seam);
  setFinish(point, 0.7, 0.5);
}

function paintFatCap(point: SurfacePoint, depth: number, rise: number): void {
  const capDepth = 10 * smoothStep(0, 0.7, rise);
  mixRamp(point, FAT, 0.9 - depth / 9, smoothStep(capDepth, capDepth - 3, depth));
}

export const paintBeefFace: FacePainter = (point, noise, depth, rise) => {
  paintMuscle(point, noise, MEAT_PALETTES['medium-beef'], 0.1 + 0.9 * smoothStep(42, -6, depth));
  paintFatCap(point, depth, rise);
};

/** A rolled leg, with a spiral seam of fat. */
export const paintLambFace: FacePainter = (point, noise, depth, rise) => {
  paintMuscle(point, noise, ROAST_LAMB, 0.1 + 0.9 * smoothStep(50, -6, depth));
  paintFatCap(point, depth, rise);
  const turnCount = depth / 54 + Math.atan2(point.y, 90 * rise) / FULL_TURN;
  const seam = smoothStep(
    0.05,
    0.01,
    getStripeDistance(turnCount + 0.1 * noise.sampleFractal(point.x, point.y, 30), 1),
  );
  point.height -= seam;
  mixRamp(point, FAT, 0.4, 0.7 * seam);
};

export const paintHerbedPorkFace: FacePainter = (point, noise, depth, rise) => {
  paintMuscle(point, noise, MEAT_PALETTES['pork-interior'], 0.1 + 0.8 * smoothStep(50, -6, depth));
  paintFatCap(point, depth, rise);
  const fleck = noise.sampleFractal(point.x, point.y, 5);
  const veinOffset = getStripeDistance(point.y + 14 * noise.sampleSmooth(point.x, point.y, 44), 52);
  const vein = smoothStep(
    1,
    -1,
    getEllipseDistance(70 * rise - 22, veinOffset, 30, 4) + 2.4 * fleck,
  );
  mixRamp(point, HERB_PASTE, 0.5 + fleck, vein);
};

export const paintMeatloafFace: FacePainter = (point, noise, depth, rise) => {
  const grain = noise.sampleFractal(point.x, point.y, 7, 3);
  if (depth < 11 * smoothStep(0.3, 0.8, rise) + grain - 1) {
    mixRamp(point, PALETTES.barbecue, 0.36 + 0.1 * grain);
    setFinish(point, 0.95, 0.5);
    return;
  }
  point.height += 0.9 * grain;
  mixRamp(point, GROUND_BEEF, 0.45 - 0.35 * grain);
  mixRamp(
    point,
    FAT,
    0.5,
    0.45 * smoothStep(0.2, 0.1, noise.sampleCells(point.x, point.y, 17).centerDistance),
  );
  setFinish(point, 0.55, 0.5);
};
