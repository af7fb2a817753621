import { parseRamp } from '../../engine/color';
import { arrangeToss } from '../../layouts/heaps';
import { createFoodSide } from '../food-side';
import type { FoodGroup } from '../types';
import { batter } from './coatings/batter';
import { crumb } from './coatings/crumb';
import { glaze } from './coatings/glaze';
import { roasted } from './coatings/roasted';
import { roastedSkin } from './coatings/roasted-skin';
import { rub } from './coatings/rub';
import { seared } from './coatings/seared';
import { crisp, fresh } from './coatings/smooth';
import { GRAIN_GARNISHES } from './garnishes/grains';
import { HERB_GARNISHES } from './garnishes/herbs';
import { RING_GARNISHES } from './garnishes/rings';
import { PALETTES } from './palettes';
import { ball } from './shapes/ball';
import { baton } from './shapes/baton';
import { cube } from './shapes/cube';
import { cylinder, tot } from './shapes/cylinder';
import { lump } from './shapes/lump';
import { puck } from './shapes/puck';
import { ring } from './shapes/ring';
import { slice } from './shapes/slice';
import { tender } from './shapes/tender';
import { wedge } from './shapes/wedge';
import { greens } from './sides/greens';
import { createPoolSide } from './sides/pool';
import { rice } from './sides/rice';
import { slaw } from './sides/strands';
import { tortilla } from './sides/tortilla';
import { herbFlecks, powderedSugar, sugar } from './toppings/dusted';
import { grateMarks } from './toppings/grate-marks';
import { meltedCheese } from './toppings/melted-cheese';
import { icing, sauce } from './toppings/poured';

export const generalGroup: FoodGroup = {
  shapes: { ball, baton, cube, cylinder, lump, puck, ring, slice, tender, tot, wedge },
  coatings: {
    batter,
    crisp,
    crumb,
    fresh,
    glaze,
    roasted,
    'roasted-skin': roastedSkin,
    rub,
    seared,
  },
  toppings: {
    'grate-marks': grateMarks,
    herbs: herbFlecks,
    icing,
    'melted-cheese': meltedCheese,
    'powdered-sugar': powderedSugar,
    sauce,
    sugar,
  },
  sides: {
    fries: createFoodSide({ shape: baton, count: 30 }, arrangeToss),
    greens,
    'oil-pool': createPoolSide(parseRamp('ecd88c e0b848 c8982c')),
    rice,
    slaw,
    'soy-pool': createPoolSide(parseRamp('c8883c 8c4818 582810 38180a')),
    tortilla,
  },
  garnishes: { ...GRAIN_GARNISHES, ...HERB_GARNISHES, ...RING_GARNISHES },
  palettes: PALETTES,
};
