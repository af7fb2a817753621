import { parseRamp } from '../../engine/color';

/** The ramps of cut faces run from the center to the edge. */
export const MEAT_PALETTES = {
  'medium-beef': parseRamp('b46a60 b87c6c a8806a 846044'),
  'pork-interior': parseRamp('e8c0ac e6c8ac d8b894 bc9468'),
  'seared-beef': parseRamp('c88c54 a46434 7e4222 5a2a14 38180c 1c0d08'),
  'roasted-pineapple': parseRamp('fcec94 f8d858 eebc34 d09020 8c5014'),
};
