import { buildDish, buildStage, ONE_BASKET } from '../../../test/support/together';
import { findSharingConflict } from './basket-sharing';

const CHICKEN = { rawProtein: 'poultry', doneTempF: 165, cookMin: 20 };
const FISH = { rawProtein: 'seafood', doneTempF: 145, cookMin: 10 };

test.each([
  ['temperatures 25 °F apart', null, { tempF: 375 }, {}],
  ['temperatures 26 °F apart', 'temperature', { tempF: 374 }, {}],
  ['an exactly full basket', null, { basketFraction: 1 / 3 }, { basketFraction: 2 / 3 }],
  ['an overfull basket', 'capacity', { basketFraction: 2 / 3 }, {}],
  [
    'a dish with two temperatures',
    'stages',
    { stages: [buildStage(), buildStage({ tempF: 350 })] },
    {},
  ],
  [
    'a dish with a timed pause',
    'stages',
    { stages: [buildStage(), buildStage({ pauseSec: 60 })] },
    {},
  ],
  ['raw fish added to half-cooked food', null, FISH, { cookMin: 20 }],
  ['raw fish added in the last quarter of another dish', 'raw-protein', FISH, { cookMin: 45 }],
  ['food beside raw chicken for 4 minutes', 'raw-protein', CHICKEN, { cookMin: 4 }],
  ['food beside raw chicken for 5 minutes', null, CHICKEN, { cookMin: 5 }],
  ['fish that is done below the safe minimum of the chicken', 'raw-protein', CHICKEN, FISH],
])(
  'the conflict for %s is %s',
  (_description, expectedConflict, firstOverrides, secondOverrides) => {
    const dishes = [buildDish('First', firstOverrides), buildDish('Second', secondOverrides)];

    expect(findSharingConflict(dishes, ONE_BASKET)).toBe(expectedConflict);
  },
);
