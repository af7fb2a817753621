import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { createPlanApp, getEntries, getUndoHandler } from '../../../test/support/plan-app';
import { buildEntry, START_DATE } from '../../../test/support/plan-builders';
import { addEntry, removeEntry, rescheduleEntry, setEntryServings } from './entry-actions';

const DRAFT = { date: START_DATE, slot: 'dinner', recipeId: 'r-102', servings: 3 };

test('an added entry survives a restart', () => {
  const app = createPlanApp();

  addEntry(app, DRAFT);

  expect(getEntries(createTestApp({ ports: app.ports }))).toEqual([
    { ...DRAFT, id: 'id-1', order: 0 },
  ]);
});

test('adding names the slot in a toast', () => {
  const app = createPlanApp();

  addEntry(app, DRAFT);

  expect(getToastMessage(app)).toBe('Added to dinner on Mon, Feb 8');
});

test('undoing an addition keeps the other dish of the slot', () => {
  const app = createPlanApp([buildEntry('a')]);
  addEntry(app, DRAFT);

  getUndoHandler(app)();

  expect(getEntries(app)).toEqual([buildEntry('a')]);
});

test('undoing a removal restores the position and keeps a later edit', () => {
  const app = createPlanApp([buildEntry('a'), buildEntry('b', { order: 1 })]);
  removeEntry(app, 'a');
  setEntryServings(app, 'b', 6);

  getUndoHandler(app)();

  expect(getEntries(app)).toEqual([buildEntry('a'), buildEntry('b', { order: 1, servings: 6 })]);
});

test('an entry keeps its id and servings when it moves to another week', () => {
  const app = createPlanApp([buildEntry('a', { servings: 5 })]);
  const destination = { date: '2027-02-20', slot: 'lunch' };

  rescheduleEntry(app, 'a', destination);

  expect(getEntries(app)).toEqual([buildEntry('a', { ...destination, servings: 5 })]);
});

test('undoing a move keeps a later change of servings', () => {
  const app = createPlanApp([buildEntry('a')]);
  rescheduleEntry(app, 'a', { date: '2027-02-20', slot: 'lunch' });
  setEntryServings(app, 'a', 6);

  getUndoHandler(app)();

  expect(getEntries(app)).toEqual([buildEntry('a', { servings: 6 })]);
});
