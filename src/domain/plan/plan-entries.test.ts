import { buildEntry, START_DATE } from '../../../test/support/plan-builders';
import {
  copyPreviousWeek,
  getSlotEntries,
  getWeekEntries,
  insertEntry,
  parseSlot,
} from './plan-entries';

const DINNER = { date: START_DATE, slot: 'dinner' };
const LUNCH = { date: START_DATE, slot: 'lunch' };

function listIds(entries) {
  return entries.map((entry) => entry.id);
}

describe('insertEntry', () => {
  const entries = [buildEntry('a'), buildEntry('b', { order: 1 }), buildEntry('c', LUNCH)];

  test('appends a new entry to its slot', () => {
    const result = insertEntry(entries, buildEntry('d'));

    expect(listIds(getSlotEntries(result, DINNER))).toEqual(['a', 'b', 'd']);
  });

  test('moves an entry within its slot', () => {
    const result = insertEntry(entries, entries[1], 0);

    expect(listIds(getSlotEntries(result, DINNER))).toEqual(['b', 'a']);
  });

  test('moves an entry into an occupied slot and overwrites nothing', () => {
    const result = insertEntry(entries, { ...entries[2], ...DINNER }, 1);

    expect(listIds(getSlotEntries(result, DINNER))).toEqual(['a', 'c', 'b']);
    expect(result).toHaveLength(3);
  });
});

test('a week includes its first and its seventh date only', () => {
  const dates = ['2027-02-07', '2027-02-08', '2027-02-14', '2027-02-15'];
  const entries = dates.map((date) => buildEntry(date, { date }));

  expect(listIds(getWeekEntries(entries, START_DATE))).toEqual(['2027-02-08', '2027-02-14']);
});

describe('copyPreviousWeek', () => {
  const previousEntries = [
    buildEntry('side', { date: '2027-02-01', recipeId: 'fries', order: 1 }),
    buildEntry('main', { date: '2027-02-01', recipeId: 'wings', servings: 5 }),
  ];

  test('keeps the weekday, slot, order and servings', () => {
    expect(copyPreviousWeek(previousEntries, START_DATE)).toEqual([
      { ...DINNER, recipeId: 'wings', servings: 5 },
      { ...DINNER, recipeId: 'fries', servings: 2 },
    ]);
  });

  test('skips an occupied slot', () => {
    expect(copyPreviousWeek([...previousEntries, buildEntry('new')], START_DATE)).toEqual([]);
  });
});

describe('parseSlot', () => {
  test('accepts a leap day', () => {
    const params = { date: '2028-02-29', slot: 'lunch' };

    expect(parseSlot(params)).toEqual(params);
  });

  test.each([
    '2027-02-29',
    '2027-13-01',
    '2027-2-8',
    '12027-02-08',
    '0001-01-01',
    'Invalid Date',
    '',
  ])('rejects the date "%s"', (date) => {
    expect(parseSlot({ date, slot: 'lunch' })).toBeNull();
  });

  test('rejects an unknown slot name', () => {
    expect(parseSlot({ date: START_DATE, slot: 'brunch' })).toBeNull();
  });
});
