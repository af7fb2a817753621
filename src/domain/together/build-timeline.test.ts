import { buildDish, buildStage, ONE_BASKET, TWO_DRAWERS } from '../../../test/support/together';
import { localizeText } from '../amounts/localize-text';
import { DEFAULT_SETTINGS } from '../settings';
import { formatCountdown } from '../text/format-duration';
import { buildTimeline } from './build-timeline';
import { WAIT_PENALTIES } from './dish';

function getTimeline(dishes, fryer = ONE_BASKET, displayUnits = DEFAULT_SETTINGS) {
  return buildTimeline(dishes, fryer, displayUnits).timeline;
}

function listLines(...parameters) {
  return getTimeline(...parameters).moments.map(({ atSec, instructions }) =>
    `${formatCountdown(atSec)} ${instructions.map(({ title }) => title).join('; ')}`.replaceAll(
      '\u00a0',
      ' ',
    ),
  );
}

describe('one basket', () => {
  test('staggers dishes that share it so that they come out together', () => {
    expect(listLines([buildDish('Fries', { cookMin: 16 }), buildDish('Beans')])).toEqual([
      '0:00 Preheat the fryer to 400 °F · 205 °C',
      '3:00 Add Fries',
      '9:00 Add Beans',
      '19:00 Take out Fries; Take out Beans; Finish and serve',
    ]);
  });

  test('gives a dish longer when raw protein sets a lower temperature', () => {
    const dishes = [buildDish('Fries'), buildDish('Cod', { tempF: 380, rawProtein: 'seafood' })];

    expect(getTimeline(dishes).tracks[0].settingText).toBe('380 °F · 195 °C · 11 min');
  });

  test('keeps the time of a dish when raw protein sets a higher temperature', () => {
    const dishes = [
      buildDish('Beans', { tempF: 380 }),
      buildDish('Cod', { rawProtein: 'seafood' }),
    ];

    expect(getTimeline(dishes).tracks[0].settingText).toBe('400 °F · 205 °C · 10 min');
  });

  test('uses the lower temperature when no dish is raw', () => {
    const lines = listLines([buildDish('Fries'), buildDish('Beans', { tempF: 375 })]);

    expect(lines[0]).toBe('0:00 Preheat the fryer to 375 °F · 190 °C');
  });

  const cod = buildDish('Cod', { waitPenalty: WAIT_PENALTIES.delicate });
  const pork = buildDish('Pork', { tempF: 350, waitPenalty: WAIT_PENALTIES.meat });

  test('cooks the dish that keeps best first when they cannot share', () => {
    expect(listLines([cod, pork])).toEqual([
      '0:00 Preheat the fryer to 350 °F · 175 °C',
      '3:00 Add Pork',
      '13:00 Take out Pork; Set the fryer to 400 °F · 205 °C',
      '14:00 Add Cod',
      '24:00 Take out Cod; Finish and serve',
    ]);
  });

  test('says how long the first dish waits after its rest', () => {
    const { notes } = getTimeline([cod, { ...pork, restSec: 180 }]);

    expect(notes).toContain('Pork will wait about 8 min.');
  });

  test('turns off during a long rest and preheats again', () => {
    expect(listLines([cod, buildDish('Cake', { tempF: 320, restSec: 1800 })]).slice(2)).toEqual([
      '13:00 Take out Cake; Turn the fryer off for now',
      '30:00 Preheat the fryer to 400 °F · 205 °C',
      '33:00 Add Cod',
      '43:00 Take out Cod; Finish and serve',
    ]);
  });

  test('adds cold start time only to the first load of a fryer that skips the preheat', () => {
    const { tracks } = getTimeline([pork, cod], { ...ONE_BASKET, usesPreheat: false });

    expect(tracks.map(({ settingText }) => settingText)).toEqual([
      '350 °F · 175 °C · 12 min',
      '400 °F · 205 °C · 10 min',
    ]);
  });
});

describe('two drawers', () => {
  test('stagger their starts so that the rest ends with the other dish', () => {
    const dishes = [buildDish('Fries'), buildDish('Pork', { tempF: 380, restSec: 240 })];

    expect(listLines(dishes, TWO_DRAWERS)).toEqual([
      '0:00 Preheat drawer 1 to 380 °F · 195 °C',
      '3:00 Add Pork to drawer 1',
      '4:00 Preheat drawer 2 to 400 °F · 205 °C',
      '7:00 Add Fries to drawer 2',
      '13:00 Take out Pork from drawer 1',
      '17:00 Take out Fries from drawer 2; Finish and serve',
    ]);
  });

  test('take a third dish without any wait when two dishes can share', () => {
    const dishes = [buildDish('Fries'), buildDish('Cake', { tempF: 320 }), buildDish('Beans')];

    expect(getTimeline(dishes, TWO_DRAWERS)).toMatchObject({ durationSec: 780, notes: [] });
  });

  test('divide the batches of a large dish between them', () => {
    const dishes = [buildDish('Wings', { batchCount: 3, basketFraction: 1 }), buildDish('Fries')];

    expect(getTimeline(dishes, TWO_DRAWERS).durationSec).toBe(24 * 60);
  });
});

describe('instructions', () => {
  function listInstructions(dish, kind, fryer = TWO_DRAWERS) {
    return getTimeline([dish, buildDish('Peas', { cookMin: 5 })], fryer)
      .moments.flatMap(({ atSec, instructions }) =>
        instructions.map((item) => ({ ...item, atSec })),
      )
      .filter((instruction) => instruction.kind === kind);
  }

  test('a removal names the doneness temperature and the rest', () => {
    const [removal] = listInstructions(
      buildDish('Pork', { doneTempF: 145, restSec: 180 }),
      'remove',
    );

    expect(removal.detail).toBe('Check for 145 °F · 63 °C inside. Rest 3 min.');
  });

  test('a stage at another temperature has a temperature change', () => {
    const dish = buildDish('Belly', { stages: [buildStage({ tempF: 300 }), buildStage()] });

    expect(listInstructions(dish, 'temperature')).toMatchObject([
      { atSec: 780, title: expect.stringMatching(/^Set drawer 1 to 400\s°F/) },
    ]);
  });

  test('a timed pause has an instruction at each end', () => {
    const stage = buildStage({ handsOnTexts: ['Cool.'], pauseSec: 300, cookText: 'Cook again.' });

    expect(
      listInstructions(buildDish('Wings', { stages: [buildStage(), stage] }), 'step'),
    ).toMatchObject([
      { atSec: 780, detail: 'Cool.' },
      { atSec: 1080, detail: 'Cook again.' },
    ]);
  });

  test('recipe text shows the scheduled temperature and time', () => {
    const cookText = localizeText('Cook at 400 °F for 10 minutes.', DEFAULT_SETTINGS);
    const stages = [buildStage({ cookText })];
    const fryer = { ...TWO_DRAWERS, maxTempF: 380 };

    const [addition] = listInstructions(buildDish('Wings', { stages }), 'add', fryer);

    expect(addition.note).toBe('Cook at 380\u00a0°F (195\u00a0°C) for 11 min.');
  });

  test('a shake joins an alert that is 30 seconds away', () => {
    const fries = buildDish('Fries', { cookMin: 16, turns: [{ atSec: 330, action: 'shake' }] });

    expect(listLines([fries, buildDish('Beans')])).toContain('9:00 Shake Fries; Add Beans');
  });

  test('temperatures follow the scale order of the settings', () => {
    const displayUnits = { units: 'metric', tempFirst: 'C' };

    const [line] = listLines([buildDish('Fries'), buildDish('Beans')], ONE_BASKET, displayUnits);

    expect(line).toBe('0:00 Preheat the fryer to 205 °C · 400 °F');
  });
});

test('one dish gives no timeline', () => {
  const result = buildTimeline([buildDish('Fries')], ONE_BASKET, DEFAULT_SETTINGS);

  expect(result).toEqual({ status: 'too-few-dishes' });
});

test('more than 12 batches give no timeline', () => {
  const dishes = [buildDish('Wings', { batchCount: 12 }), buildDish('Fries')];

  expect(buildTimeline(dishes, ONE_BASKET, DEFAULT_SETTINGS)).toEqual({
    status: 'too-many-batches',
    batchCount: 13,
  });
});

test('a dish that is larger than the basket gives no timeline', () => {
  const dishes = [buildDish('Roast', { basketFraction: 1.5 }), buildDish('Fries')];

  expect(buildTimeline(dishes, ONE_BASKET, DEFAULT_SETTINGS)).toEqual({
    status: 'oversized-dish',
    dishName: 'Roast',
  });
});
