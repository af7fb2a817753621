import { parseRamp } from '../../engine/color';
import { createGrainGarnish } from '../general/garnishes/grains';
import type { Garnish } from '../types';

const BLACK_BEAN = { halfLength: 14, halfWidth: 9, color: parseRamp('40282c 241a20'), gloss: 0.8 };
const LEAF_THREAD = { halfLength: 26, halfWidth: 2, color: parseRamp('3c7426 24501c') };

export const SNACK_GARNISHES: Record<string, Garnish> = {
  'black-beans': createGrainGarnish(70, BLACK_BEAN),
  'lime-leaf': createGrainGarnish(70, LEAF_THREAD),
};
