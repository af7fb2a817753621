import { buildEntry, START_DATE } from '../../../test/support/plan-builders';
import { getDropPosition, listReorderRows } from './reorder-rows';

test.each([
  ['above every heading', 0, START_DATE, 'lunch', 0],
  ['in an empty slot', 1, START_DATE, 'lunch', 0],
  ['before another dish', 2, START_DATE, 'dinner', 0],
  ['after another dish', 3, START_DATE, 'dinner', 1],
  ['below every heading', 15, '2027-02-14', 'dinner', 0],
])('the position of a row dropped %s', (_, rowIndex, date, slot, index) => {
  const rows = listReorderRows([buildEntry('planned')], START_DATE);
  rows.splice(rowIndex, 0, { kind: 'entry', key: 'dragged', entry: buildEntry('dragged') });

  expect(getDropPosition(rows, rowIndex)).toEqual({ slot: { date, slot }, index });
});
