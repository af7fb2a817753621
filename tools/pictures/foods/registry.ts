import { bakedGroup } from './baked/group';
import { breakfastGroup } from './breakfast/group';
import { generalGroup } from './general/group';
import { meatGroup } from './meat/group';
import { poultryGroup } from './poultry/group';
import { seafoodGroup } from './seafood/group';
import { snacksGroup } from './snacks/group';
import type { FoodGroup } from './types';
import { vegetablesGroup } from './vegetables/group';

const FOOD_GROUPS = [
  generalGroup,
  poultryGroup,
  meatGroup,
  seafoodGroup,
  vegetablesGroup,
  snacksGroup,
  breakfastGroup,
  bakedGroup,
];

function mergeGroups<Entry>(
  selectEntries: (group: FoodGroup) => Record<string, Entry> | undefined,
): Readonly<Record<string, Entry>> {
  const merged: Record<string, Entry> = {};
  for (const [name, entry] of FOOD_GROUPS.flatMap((group) =>
    Object.entries(selectEntries(group) ?? {}),
  )) {
    if (name in merged) throw new Error(`Two food groups register the name "${name}"`);
    merged[name] = entry;
  }
  return merged;
}

export const SHAPES = mergeGroups((group) => group.shapes);
export const COATINGS = mergeGroups((group) => group.coatings);
export const TOPPINGS = mergeGroups((group) => group.toppings);
export const SIDES = mergeGroups((group) => group.sides);
export const GARNISHES = mergeGroups((group) => group.garnishes);
export const NAMED_PALETTES = mergeGroups((group) => group.palettes);
