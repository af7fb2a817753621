import type { FoodGroup } from '../types';
import { CRUSTS } from './crusts';
import { dillFronds } from './dill';
import { EXPOSED_FLAKES } from './exposed-flakes';
import { fillet, flaked } from './fillet';
import { crabCake, fishCake } from './fish-cakes';
import { fishSteak, quenelle, taperedFillet } from './fish-cuts';
import { crustedPortion } from './fish-portions';
import { fishSkin, mackerelBars, skinSlashes } from './fish-skin';
import { lobsterTail } from './lobster-tail';
import { salmonEnCroute } from './salmon-en-croute';
import { fishFingerSandwich, tunaMelt } from './sandwiches';
import { baconScallop, scallopOnShell } from './scallops';
import { shrimp } from './shrimp';
import { TOPPED_FISH } from './topped-fish';
import { wholeBass, wholeSardine } from './whole-fish';

export const seafoodGroup: FoodGroup = {
  shapes: {
    ...TOPPED_FISH,
    'bacon-scallop': baconScallop,
    'crab-cake': crabCake,
    'crusted-portion': crustedPortion,
    fillet,
    'fish-cake': fishCake,
    'fish-finger-sandwich': fishFingerSandwich,
    'fish-steak': fishSteak,
    'lobster-tail': lobsterTail,
    quenelle,
    'salmon-en-croute': salmonEnCroute,
    'scallop-on-shell': scallopOnShell,
    shrimp,
    'tapered-fillet': taperedFillet,
    'tuna-melt': tunaMelt,
    'whole-bass': wholeBass,
    'whole-sardine': wholeSardine,
  },
  coatings: { 'fish-skin': fishSkin, flaked },
  toppings: {
    ...CRUSTS,
    ...EXPOSED_FLAKES,
    'mackerel-bars': mackerelBars,
    'skin-slashes': skinSlashes,
  },
  garnishes: { 'dill-fronds': dillFronds },
};
