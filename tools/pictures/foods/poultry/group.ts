import { createCarvedShape } from '../builders/carved-slices';
import { PALETTES } from '../general/palettes';
import type { FoodGroup } from '../types';
import { spatchcockedBird, wholeBird, wholeLeg } from './birds';
import { bonelessThigh } from './boneless-thigh';
import { slicedCutlet } from './breasts';
import { cutlet } from './cutlet';
import { dakGalbi } from './dak-galbi';
import { drumstick } from './drumstick';
import { POULTRY_GARNISHES } from './garnishes';
import { bastilla, creamedChicken, pastryLid, quesadillaWedge } from './pies';
import { cordonBleuSlice, taquito } from './rolls';
import { stuffedBreast, stuffedSlice } from './stuffed-breast';
import { thigh } from './thigh';
import { blackenedPatches, curedWrap, knifeSlashes } from './toppings';
import { turkeyBurger } from './turkey-burger';
import { wing } from './wing';

export const poultryGroup: FoodGroup = {
  shapes: {
    bastilla,
    'boneless-thigh': bonelessThigh,
    'carved-breast': createCarvedShape({
      color: PALETTES['roast-chicken'],
      interior: PALETTES['white-meat'],
      sliceCount: 8,
      halfLength: 82,
      halfWidth: 30,
    }),
    'cordon-bleu-slice': cordonBleuSlice,
    cutlet,
    'dak-galbi': dakGalbi,
    drumstick,
    'pastry-lid': pastryLid,
    'quesadilla-wedge': quesadillaWedge,
    'sliced-cutlet': slicedCutlet,
    'spatchcocked-bird': spatchcockedBird,
    'stuffed-breast': stuffedBreast,
    'stuffed-slice': stuffedSlice,
    taquito,
    thigh,
    'turkey-burger': turkeyBurger,
    'whole-bird': wholeBird,
    'whole-leg': wholeLeg,
    wing,
  },
  coatings: { 'creamed-chicken': creamedChicken },
  toppings: {
    'blackened-patches': blackenedPatches,
    'cured-wrap': curedWrap,
    'knife-slashes': knifeSlashes,
  },

  garnishes: POULTRY_GARNISHES,
};
