import { parseRamp } from '../../engine/color';
import { createGrainGarnish } from '../general/garnishes/grains';
import { createLeaf } from '../general/garnishes/leaf';
import type { Garnish } from '../types';

const CURRY_LEAF = {
  halfLength: 36,
  halfWidth: 14,
  color: parseRamp('5c8430 34581c 203c14'),
  ruffle: 0.08,
};
const DRIED_CHILI = {
  halfLength: 42,
  halfWidth: 11,
  color: parseRamp('a82014 70120e'),
  roughness: 0.3,
  gloss: 0.9,
};
const PEANUT = { halfLength: 15, halfWidth: 10, color: parseRamp('ecc888 d09c50'), gloss: 0.7 };

export const POULTRY_GARNISHES: Record<string, Garnish> = {
  'fried-curry-leaves': { count: 16, createPiece: (random) => createLeaf(random, CURRY_LEAF) },
  'whole-dried-chilies': createGrainGarnish(16, DRIED_CHILI),
  'whole-peanuts': createGrainGarnish(60, PEANUT),
};
