import { parseRamp } from '../../engine/color';

export const VEGETABLE_PALETTES = {
  'eggplant-skin': parseRamp('7c4468 52264a 381834 200e1e'),
  'green-pepper': parseRamp('7c9c38 4a7026 34541c 203614'),
  'mushroom-cap': parseRamp('b8824c 8a5630 603820 3a2012'),
  'potato-flesh': parseRamp('fdf6dc faeab4 f0d484 dcac54 b07830'),
  russet: parseRamp('c49454 9c6430 70421e 482814'),
};
