import { parseRamp } from '../../../engine/color';
import type { Side } from '../../types';
import { createGrain, type GrainOptions } from '../garnishes/grains';
import { createMound } from './mound';
import { createScatteredSide } from './scattered';

/** One layer of grains over a mound of the same color, which hides the gaps between them. */
function createGrainBed(grain: GrainOptions): Side {
  const mound = createMound({ color: grain.color, thickness: 16, grainHeight: 1, gloss: 0.2 });
  const grains = createScatteredSide({
    color: grain.color,
    spacing: 1.35 * Math.sqrt(grain.halfLength * grain.halfWidth),
    margin: 20,
    thickness: 0,
    looseness: 3,
    createPiece: (random) => createGrain(random, grain),
  });
  return {
    dominantColor: grains.dominantColor,
    drawSide(stage) {
      mound.drawSide(stage);
      grains.drawSide(stage);
    },
  };
}

const RICE_GRAIN = { halfLength: 12, halfWidth: 4.2, gloss: 0.55 };

export const GRAIN_BEDS: Record<string, Side> = {
  rice: createGrainBed({ ...RICE_GRAIN, color: parseRamp('fdfbf6 f4eee0') }),
  'yellow-rice': createGrainBed({ ...RICE_GRAIN, color: parseRamp('fae8a0 eec450') }),
  'brown-rice': createGrainBed({ ...RICE_GRAIN, color: parseRamp('ecd4a4 c89c5c') }),
  couscous: createGrainBed({ halfLength: 4.6, halfWidth: 4.2, color: parseRamp('f8e8b8 e6c67c') }),
};
