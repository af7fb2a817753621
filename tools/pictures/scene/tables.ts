import { getBaseColor, mixRamp, parseRamp, scaleColor, type Color } from '../engine/color';
import { getStripeDistance, smoothStep } from '../engine/math';
import type { Noise } from '../engine/noise';
import { setFinish, type Piece, type SurfacePoint } from '../engine/piece';
import type { Texture } from '../foods/types';

export type Table = { dominantColor: Color; createPiece: (noise: Noise) => Piece };

/** Half the frame's diagonal, plus a margin, so that a rotated table still covers the corners. */
const TABLE_HALF_SIZE = 610;
const PLANK_WIDTH = 190;

export function sampleWoodGrain(noise: Noise, x: number, y: number): number {
  const warpedY = y + 22 * noise.sampleSmooth(x, y, 330, 110);
  return (
    0.5 * noise.sampleSmooth(x, warpedY, 500, 30) + 0.35 * noise.sampleSmooth(x, warpedY, 140, 4.5)
  );
}

const applyPlankTexture: Texture = (point, noise, ramp) => {
  const plankOffset = 2400 * Math.floor(point.y / PLANK_WIDTH);
  const grain = sampleWoodGrain(noise, point.x + plankOffset, point.y);
  const joint = smoothStep(3, 0, getStripeDistance(point.y, PLANK_WIDTH));
  point.height = 0.4 * grain - 2 * joint;
  mixRamp(point, ramp, 0.5 - 0.55 * grain);
  scaleColor(point, 1 - 0.6 * joint);
};

const applyStoneTexture: Texture = (point, noise, ramp) => {
  const cloud =
    noise.sampleSmooth(point.x, point.y, 170) + 0.55 * noise.sampleFractal(point.x, point.y, 44, 3);
  point.height = 0.7 * cloud;
  mixRamp(point, ramp, 0.5 - 0.4 * cloud);
};

function createTable(applyTexture: Texture, hexColors: string): Table {
  const ramp = parseRamp(hexColors);
  return {
    dominantColor: getBaseColor(ramp),
    createPiece: (noise) => ({
      halfLength: TABLE_HALF_SIZE,
      halfWidth: TABLE_HALF_SIZE,
      paintPoint(point: SurfacePoint) {
        applyTexture(point, noise, ramp);
        setFinish(point, 0.12, 0);
        return true;
      },
    }),
  };
}

export const TABLES: Readonly<Record<string, Table>> = {
  walnut: createTable(applyPlankTexture, '604834 483428 2a1e18'),
  oak: createTable(applyPlankTexture, 'c0a078 a88458 80603e'),
  whitewash: createTable(applyPlankTexture, 'e4ded2 d4cbbc b8ad9c'),
  chalk: createTable(applyStoneTexture, 'e0dbd2 c2bcb2'),
  slate: createTable(applyStoneTexture, '425c64 283c44'),
  charcoal: createTable(applyStoneTexture, '484644 2c2a2a'),
  blush: createTable(applyStoneTexture, 'd8bfae c0a08e'),
  sage: createTable(applyStoneTexture, 'a8b0a0 8a9684'),
};
