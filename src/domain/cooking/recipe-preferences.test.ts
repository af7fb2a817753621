import { applyCookFeedback } from './recipe-preferences';

test.each([
  [0, 'needed-more', true, 10],
  [10, 'needed-less', true, 0],
  [-10, 'needed-less', true, -10],
  [-10, 'needed-less', false, -20],
  [50, 'needed-more', false, 50],
])(
  '%i percent with %s (raw protein: %s) becomes %i',
  (percent, feedback, hasRawProtein, expected) => {
    expect(applyCookFeedback(percent, feedback, hasRawProtein)).toBe(expected);
  },
);
