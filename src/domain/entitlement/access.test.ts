import { hasAccess } from './access';

const PAID_TARGETS = ['pro-recipes', 'planning', 'cook-mode', 'advanced-matching', { isPro: true }];

test.each(PAID_TARGETS)('the free tier has no access to %j', (target) => {
  expect(hasAccess('free', target)).toBe(false);
});

test.each(PAID_TARGETS)('the pro tier has access to %j', (target) => {
  expect(hasAccess('pro', target)).toBe(true);
});

test('the free tier has access to a free recipe', () => {
  expect(hasAccess('free', { isPro: false })).toBe(true);
});
