import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { createPlainTimerRequest } from '../../domain/fryer/plain-timer';
import { startQuickTimer } from './start-quick-timer';

const FRIES_REQUEST = createPlainTimerRequest('Fries', 600, []);
const WINGS_REQUEST = createPlainTimerRequest('Wings', 1200, []);

function getTimerNames(app) {
  return app.stores.timers.getState().items.map((timer) => timer.name);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap starts one timer', () => {
  const app = createTestApp();

  startQuickTimer(app, FRIES_REQUEST);
  jest.advanceTimersByTime(300);
  startQuickTimer(app, FRIES_REQUEST);

  expect(getTimerNames(app)).toEqual(['Fries']);
});

test('the same request a second later starts another timer', () => {
  const app = createTestApp();

  startQuickTimer(app, FRIES_REQUEST);
  jest.advanceTimersByTime(1000);
  startQuickTimer(app, FRIES_REQUEST);

  expect(getTimerNames(app)).toEqual(['Fries', 'Fries']);
});

test('an additional timer is confirmed with a toast', () => {
  const app = createTestApp();

  startQuickTimer(app, FRIES_REQUEST);
  startQuickTimer(app, WINGS_REQUEST);

  expect(getToastMessage(app)).toBe('Started: Wings, 20 min');
});
