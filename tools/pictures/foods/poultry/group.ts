import { PALETTES } from '../general/palettes';
import { createCarvedShape } from '../meat/carved-slices';
import type { FoodGroup } from '../types';
import { bonelessThigh } from './boneless-thigh';
import { cutlet } from './cutlet';
import { drumstick } from './drumstick';
import { thigh } from './thigh';
import { wing } from './wing';

export const poultryGroup: FoodGroup = {
  shapes: {
    'boneless-thigh': bonelessThigh,
    'carved-breast': createCarvedShape({
      color: PALETTES['roast-chicken'],
      interior: PALETTES['white-meat'],
      sliceCount: 8,
      halfLength: 82,
      halfWidth: 30,
    }),
    cutlet,
    drumstick,
    thigh,
    wing,
  },
};
