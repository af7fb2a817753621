import * as v from 'valibot';

import { servingsSchema } from './amounts/scale-amount';
import { TEMPERATURE_SCALES } from './amounts/temperature';
import { UNIT_SYSTEMS, type UnitSystem } from './amounts/units';
import { ALLERGENS, DIET_TAGS } from './catalog/enums';
import {
  convertDefaultBasket,
  DEFAULT_FRYER_PROFILE,
  fryerProfileSchema,
} from './fryer/fryer-profile';

export const settingsSchema = v.object({
  units: v.picklist(UNIT_SYSTEMS),
  tempFirst: v.picklist(TEMPERATURE_SCALES),
  dietPrefs: v.array(v.picklist(DIET_TAGS)),
  avoidedAllergens: v.array(v.picklist(ALLERGENS)),
  householdSize: servingsSchema,
  readsStepsAloud: v.boolean(),
  includesSubstitutes: v.optional(v.boolean(), true),
  fryer: fryerProfileSchema,
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'us',
  tempFirst: 'F',
  dietPrefs: [],
  avoidedAllergens: [],
  householdSize: 2,
  readsStepsAloud: false,
  includesSubstitutes: true,
  fryer: DEFAULT_FRYER_PROFILE,
};

/** The temperature scale and the default basket follow a change of `units`, and can be set afterward. */
export function switchUnitSystem(settings: Settings, units: UnitSystem): Settings {
  if (units === settings.units) return settings;
  return {
    ...settings,
    units,
    tempFirst: units === 'metric' ? 'C' : 'F',
    fryer: convertDefaultBasket(settings.fryer, units),
  };
}
