import { localizeText } from './localize-text';

const US = { units: 'us', tempFirst: 'F' };
const METRIC = { units: 'metric', tempFirst: 'C' };

test.each([
  ['Cook at 375 °F.', US, 'Cook at 375 °F (190 °C).'],
  ['Cook at 400°F (200°C).', METRIC, 'Cook at 205 °C (400 °F).'],
  ['until 160 °F inside', US, 'until 160 °F (71 °C) inside'],
  ['½-inch cubes', US, '½-inch cubes'],
  ['½-inch cubes', METRIC, '12 mm cubes'],
  ['1½ inches wide', METRIC, '4 cm wide'],
  ['1 to 2 inches', METRIC, '2.5 to 5 cm'],
  ['a 6-by-8-inch rectangle', METRIC, 'a 15 by 20.5 cm rectangle'],
  ['about 6 oz each', US, 'about 6 oz each'],
  ['about 6 oz each', METRIC, 'about 170 g each'],
  ['8 to 10 oz each', METRIC, '225 g to 285 g each'],
  ['a 1½-lb piece', METRIC, 'a 680 g piece'],
  ['¼ cup each', METRIC, '60 ml each'],
  ['1 tbsp each', METRIC, '1 tbsp each'],
])('"%s" with %j reads "%s"', (text, displayUnits, expected) => {
  expect(localizeText(text, displayUnits).replaceAll('\u00a0', ' ')).toBe(expected);
});
