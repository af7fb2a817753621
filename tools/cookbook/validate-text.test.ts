import { findNoteErrors, findProseErrors, findStepTextErrors } from './validate-text';

test.each([
  'Cook at 400 °F until 165 °F inside.',
  'Cut into ½-inch slices, 1½ inches long.',
  'Roll out to 4 inches by 6 inches.',
  'Cut three slits in each and pinch the edges.',
  'Give them a few minutes more.',
])('accepts the step text "%s"', (text) => {
  expect(findStepTextErrors(text)).toEqual([]);
});

test.each([
  ['Add 2 tbsp of the sauce.', 'unmarked amount'],
  ['Add two tablespoons of the sauce.', 'unmarked amount'],
  ['Add a teaspoon of water.', 'unmarked amount'],
  ['Shape into 12 balls.', 'unmarked number'],
  ['Shake after 11 minutes.', 'unmarked number'],
  ['Chill for ten minutes.', 'unmarked number'],
  ['Cook at 400°F.', 'write temperatures'],
  ['Cook at 400 F.', 'write temperatures'],
  ['Cook at 200 °C.', 'write temperatures'],
  ['Cut into 2 cm cubes.', 'write lengths'],
  ['Leave half an inch between them.', 'write lengths'],
  ['Cut into 1/2-inch cubes.', 'write fractions'],
  ['Cut 1 to 2 inches long.', 'its own unit'],
  ['Use a 7x5-inch pan.', 'its own unit'],
  [' oil{', 'incomplete Cooklang markup'],
])('refuses the step text "%s"', (text, expectedCause) => {
  expect(findStepTextErrors(text)).toContainEqual(expect.stringContaining(expectedCause));
});

test('accepts durations in prose', () => {
  expect(findProseErrors('Keep for 3 days. Reheat at 350 °F for 5 to 6 minutes.')).toEqual([]);
});

test('accepts a per-item size in a note', () => {
  expect(findNoteErrors('1 inch thick, about 6 oz each')).toEqual([]);
});

test('refuses a total amount in a note', () => {
  expect(findNoteErrors('about 2 cups')).toEqual([expect.stringContaining('unmarked amount')]);
});
