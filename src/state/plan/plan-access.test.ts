import { getToastMessage } from '../../../test/support/create-test-app';
import { createPlanApp, getEntries, getUndoHandler } from '../../../test/support/plan-app';
import { buildEntry, START_DATE } from '../../../test/support/plan-builders';
import { FREE_ENTITLEMENT } from '../../domain/entitlement/entitlement';
import {
  addEntry,
  moveEntry,
  removeEntry,
  rescheduleEntry,
  setEntryServings,
} from './entry-actions';
import { addWeekToList, fillWeek, repeatPreviousWeek, setTargets, swapEntry } from './week-actions';

const LUNCH = { date: START_DATE, slot: 'lunch' };

test.each([
  ['addEntry', (app) => addEntry(app, { ...LUNCH, recipeId: 'r-102', servings: 2 })],
  ['removeEntry', (app) => removeEntry(app, 'a')],
  ['moveEntry', (app) => moveEntry(app, 'a', LUNCH)],
  ['rescheduleEntry', (app) => rescheduleEntry(app, 'a', LUNCH)],
  ['setEntryServings', (app) => setEntryServings(app, 'a', 6)],
  ['swapEntry', (app) => swapEntry(app, 'a', START_DATE)],
  ['fillWeek', (app) => fillWeek(app, START_DATE)],
  ['repeatPreviousWeek', (app) => repeatPreviousWeek(app, '2027-02-15')],
  ['addWeekToList', (app) => addWeekToList(app, START_DATE)],
  ['setTargets', (app) => setTargets(app, { kcal: 900, proteinG: 60 })],
])('without Pro, %s saves nothing and says why', (_, runAction) => {
  const app = createPlanApp([buildEntry('a')], { stores: { entitlement: FREE_ENTITLEMENT } });
  const storedValues = new Map(app.ports.storage.values);

  runAction(app);

  expect(app.ports.storage.values).toEqual(storedValues);
  expect(getToastMessage(app)).toBe('Your plan is read-only without Pro');
});

test('an Undo that outlives the subscription changes nothing', () => {
  const app = createPlanApp();
  fillWeek(app, START_DATE);
  app.stores.entitlement.setState(FREE_ENTITLEMENT);

  getUndoHandler(app)();

  expect(getEntries(app)).toHaveLength(14);
});
