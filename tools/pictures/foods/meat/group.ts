import { parseRamp } from '../../engine/color';
import { createCarvedShape } from '../builders/carved-slices';
import { PALETTES } from '../general/palettes';
import type { FoodGroup } from '../types';
import { MEAT_GARNISHES, MEAT_SIDES } from './accompaniments';
import { burger, cheeseburger } from './burger';
import { chop } from './chop';
import { reubenHalf } from './deli-sandwich';
import { hotDog, mustardZigzag, sausageHero } from './filled-rolls';
import { beefWellington } from './halved-pastry';
import { hamSteak } from './ham-steak';
import { herbButterPat } from './herb-butter';
import { lambLoinChop, lambRackChop } from './lamb-chops';
import { negimaki } from './negimaki';
import { onionChop } from './onion-chop';
import { MEAT_PALETTES } from './palettes';
import { stuffedPitaWedge } from './pita-wedge';
import { fatBands, plumpChunk } from './plump-chunk';
import { cracklingCube } from './pork-belly';
import { ribRack } from './ribs';
import { ROASTS } from './roasts';
import { sausage } from './sausage';
import { koftaLog, shavedMeat } from './small-cuts';
import { steak } from './steak';
import { steakRoll } from './steak-roll';
import { WRAPS } from './wraps';

export const meatGroup: FoodGroup = {
  shapes: {
    ...ROASTS,
    ...WRAPS,
    'beef-wellington': beefWellington,
    burger,
    'carved-roast': createCarvedShape({
      color: PALETTES['deep-golden'],
      interior: parseRamp('e2b8a0 e0c0a0 d0ac84 b48c60'),
      sliceCount: 6,
      halfLength: 74,
      halfWidth: 44,
    }),
    'carved-steak': createCarvedShape({
      color: PALETTES.beef,
      interior: PALETTES['medium-rare'],
      sliceCount: 8,
      halfLength: 92,
      halfWidth: 30,
    }),
    cheeseburger,
    chop,
    'crackling-cube': cracklingCube,
    'ham-steak': hamSteak,
    'hot-dog': hotDog,
    'kofta-log': koftaLog,
    'lamb-loin-chop': lambLoinChop,
    'lamb-rack-chop': lambRackChop,
    negimaki,
    'onion-chop': onionChop,
    'plump-chunk': plumpChunk,
    'reuben-half': reubenHalf,
    'rib-rack': ribRack,
    sausage,
    'sausage-hero': sausageHero,
    'shaved-meat': shavedMeat,
    steak,
    'steak-roll': steakRoll,
    'stuffed-pita-wedge': stuffedPitaWedge,
  },
  toppings: {
    'fat-bands': fatBands,
    'herb-butter-pat': herbButterPat,
    'mustard-zigzag': mustardZigzag,
  },
  sides: MEAT_SIDES,
  garnishes: MEAT_GARNISHES,
  palettes: MEAT_PALETTES,
};
