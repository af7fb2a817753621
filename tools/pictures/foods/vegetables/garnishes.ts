import { parseRamp } from '../../engine/color';
import { createGrainGarnish } from '../general/garnishes/grains';
import { createLeaf } from '../general/garnishes/leaf';
import type { Garnish } from '../types';

const SAGE_LEAF = {
  halfLength: 50,
  halfWidth: 18,
  color: parseRamp('a4ac74 6c7c48 46562e 303a1e'),
  ruffle: 0.08,
};

export const VEGETABLE_GARNISHES: Record<string, Garnish> = {
  'black-sesame': createGrainGarnish(280, {
    halfLength: 4.8,
    halfWidth: 2.6,
    color: parseRamp('302a28 161214'),
  }),
  'chili-powder': createGrainGarnish(1100, {
    halfLength: 2,
    halfWidth: 1.6,
    color: parseRamp('c0441c 842410'),
  }),
  'cumin-seeds': createGrainGarnish(220, {
    halfLength: 7,
    halfWidth: 1.9,
    color: parseRamp('8a5c2c 54341a'),
  }),
  'curry-powder': createGrainGarnish(1300, {
    halfLength: 2.4,
    halfWidth: 2,
    color: parseRamp('e8b434 c08418'),
  }),
  'garlic-slices': createGrainGarnish(44, {
    halfLength: 17,
    halfWidth: 10,
    color: parseRamp('f8e8b4 e0b45c'),
  }),
  'mustard-seeds': createGrainGarnish(520, {
    halfLength: 3,
    halfWidth: 3,
    color: parseRamp('e0ac3c 6c3414'),
  }),
  'pine-nuts': createGrainGarnish(60, {
    halfLength: 11,
    halfWidth: 5,
    color: parseRamp('f6e4b4 dcb070'),
  }),
  pistachios: createGrainGarnish(80, {
    halfLength: 9,
    halfWidth: 6,
    color: parseRamp('c8cc6c 84a03c'),
    roughness: 0.9,
  }),
  'sliced-almonds': createGrainGarnish(50, {
    halfLength: 17,
    halfWidth: 8,
    color: parseRamp('f4e0b4 d0a060'),
  }),
  sage: { count: 9, createPiece: (random) => createLeaf(random, SAGE_LEAF) },
};
