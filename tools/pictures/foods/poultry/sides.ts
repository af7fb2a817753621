import { parseRamp } from '../../engine/color';
import { createGrain } from '../general/garnishes/grains';
import { createScatteredSide } from '../general/sides/scattered';

const CABBAGE = parseRamp('f4f4dc e0eab4 b4d078');

export const cabbageShreds = createScatteredSide({
  color: CABBAGE,
  spacing: 10,
  margin: 40,
  thickness: 14,
  looseness: 8,
  createPiece: (random) =>
    createGrain(random, {
      halfLength: random.getFloat(30, 52),
      halfWidth: 3.6,
      color: CABBAGE,
      roughness: 0.6,
      gloss: 0.7,
    }),
});
