import { parseRamp } from '../../engine/color';
import { createGrainGarnish } from '../general/garnishes/grains';
import type { FoodGroup } from '../types';
import { baklavaRolls } from './baklava';
import { breadPudding } from './bread-pudding';
import { brownie, burntCheesecake, roundCake } from './cakes';
import { coconutHalf, shallotCustard } from './coconut-custard';
import { cookie, cracked } from './cookie';
import { doughnut } from './doughnut';
import { bakedAppleHalf, glazedPineappleRing, openedFig, peachHalf, pressedBanana } from './fruits';
import { slicedLoaf } from './loaf';
import { churro, custardTart, palmier } from './pastries';
import { crisscrossCookie, scoredCookie } from './pressed-cookies';
import { lavaCake, saucedPudding } from './puddings';
import { iceCreamScoop, profiterole, smore } from './stacked-sweets';
import { strudel } from './strudel';
import {
  berryCrumble,
  caramelizedBanana,
  scorchedCustard,
  sugarCrinkle,
  toastedCoconut,
} from './textures';

const GOLDEN_RAISIN = {
  halfLength: 15,
  halfWidth: 10,
  color: parseRamp('a05c18 5c2c0e'),
  roughness: 0.6,
  gloss: 0.85,
};

export const bakedGroup: FoodGroup = {
  shapes: {
    'baked-apple-half': bakedAppleHalf,
    'baklava-rolls': baklavaRolls,
    'bread-pudding': breadPudding,
    brownie,
    'burnt-cheesecake': burntCheesecake,
    churro,
    'coconut-half': coconutHalf,
    cookie,
    'crisscross-cookie': crisscrossCookie,
    'custard-tart': custardTart,
    doughnut,
    'glazed-pineapple-ring': glazedPineappleRing,
    'ice-cream-scoop': iceCreamScoop,
    'lava-cake': lavaCake,
    'opened-fig': openedFig,
    palmier,
    'peach-half': peachHalf,
    'pressed-banana': pressedBanana,
    profiterole,
    'round-cake': roundCake,
    'sauced-pudding': saucedPudding,
    'scored-cookie': scoredCookie,
    'shallot-custard': shallotCustard,
    'sliced-loaf': slicedLoaf,
    smore,
    strudel,
  },
  coatings: {
    'berry-crumble': berryCrumble,
    cracked,
    'scorched-custard': scorchedCustard,
    'sugar-crinkle': sugarCrinkle,
    'toasted-coconut': toastedCoconut,
  },
  toppings: { 'caramelized-banana': caramelizedBanana },
  garnishes: {
    'golden-raisins': createGrainGarnish(46, GOLDEN_RAISIN),
  },
};
