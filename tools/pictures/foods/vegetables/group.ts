import type { FoodGroup } from '../types';
import { bokChoy, cabbageWedge } from './brassicas';
import { crackedPotato } from './burst-potatoes';
import { cauliflowerSteak } from './cauliflower-steak';
import {
  blisteredSkin,
  crosshatched,
  fluffy,
  packedBeans,
  potatoSkin,
  stewed,
  tempeh,
} from './coatings';
import { cornCob } from './corn-cob';
import { eggplantStrip, greenBean, okraSliver, rootQuarter } from './cuts/lengthwise';
import { longSlab, slab, triangleSlab } from './cuts/slabs';
import { biasSlice, crescent, halfSlice, tomatoSlice } from './cuts/slices';
import { eggplantStack, potatoGratin } from './dishes/bakes';
import { currywurst } from './dishes/currywurst';
import { eggplantDip } from './dishes/eggplant-dip';
import { falafelPita, gyro, kathiRoll } from './dishes/flatbreads';
import { mushroomWellington } from './dishes/mushroom-wellington';
import { pizza } from './dishes/pizza';
import { spanishOmelet } from './dishes/spanish-omelet';
import { banhMi, halloumiBurger, tempehSandwich } from './dishes/stacks';
import { TOPPED_DISHES } from './dishes/topped';
import { floret } from './floret';
import { VEGETABLE_GARNISHES } from './garnishes';
import { mushroomHalf } from './mushroom-half';
import { VEGETABLE_PALETTES } from './palettes';
import { gnocchi, hasselbackPotato, roughChunk } from './potatoes';
import { VEGETABLE_SIDES } from './sides';
import { saladLeaf } from './small-pieces';
import { spear } from './spear';
import { sprout } from './sprout';
import { strip } from './strip';
import { STUFFED_VEGETABLES } from './stuffed/stuffed-vegetables';

export const vegetablesGroup: FoodGroup = {
  shapes: {
    ...STUFFED_VEGETABLES,
    ...TOPPED_DISHES,
    'banh-mi': banhMi,
    'bias-slice': biasSlice,
    'bok-choy': bokChoy,
    'cabbage-wedge': cabbageWedge,
    'cauliflower-steak': cauliflowerSteak,
    'corn-cob': cornCob,
    'cracked-potato': crackedPotato,
    crescent,
    currywurst,
    'eggplant-dip': eggplantDip,
    'eggplant-stack': eggplantStack,
    'eggplant-strip': eggplantStrip,
    'falafel-pita': falafelPita,
    floret,
    gnocchi,
    'green-bean': greenBean,
    gyro,
    'half-slice': halfSlice,
    'halloumi-burger': halloumiBurger,
    'hasselback-potato': hasselbackPotato,
    'kathi-roll': kathiRoll,
    'long-slab': longSlab,
    'mushroom-half': mushroomHalf,
    'mushroom-wellington': mushroomWellington,
    'okra-sliver': okraSliver,
    pizza,
    'potato-gratin': potatoGratin,
    'root-quarter': rootQuarter,
    'rough-chunk': roughChunk,
    'salad-leaf': saladLeaf,
    slab,
    'spanish-omelet': spanishOmelet,
    spear,
    sprout,
    strip,
    'tempeh-sandwich': tempehSandwich,
    'tomato-slice': tomatoSlice,
    'triangle-slab': triangleSlab,
  },
  coatings: {
    'blistered-skin': blisteredSkin,
    crosshatched,
    fluffy,
    'packed-beans': packedBeans,
    'potato-skin': potatoSkin,
    stewed,
    tempeh,
  },
  sides: VEGETABLE_SIDES,
  garnishes: VEGETABLE_GARNISHES,
  palettes: VEGETABLE_PALETTES,
};
