import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { loadDictionary } from './load-dictionary';

function loadFiles(sourcesByFileName: Record<string, string>) {
  const cookbookDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dictionary-'));
  try {
    fs.mkdirSync(path.join(cookbookDirectory, 'ingredients'));
    for (const [fileName, source] of Object.entries(sourcesByFileName)) {
      fs.writeFileSync(path.join(cookbookDirectory, 'ingredients', fileName), source);
    }
    return loadDictionary(cookbookDirectory);
  } finally {
    fs.rmSync(cookbookDirectory, { recursive: true });
  }
}

test('takes the aisle from the file name and applies defaults', () => {
  expect(loadFiles({ 'produce.yaml': 'bok-choy: {}' }).ingredients).toEqual([
    {
      id: 'bok-choy',
      name: 'bok choy',
      plural: 'bok choy',
      aisle: 'produce',
      synonyms: [],
      substitutes: [],
      parent: null,
      allergens: [],
      strictestDiet: 'vegan',
      rawProtein: null,
      isStaple: false,
      isLiquid: false,
      nutrientRef: null,
      gramsPerCup: null,
      gramsPerPiece: null,
      gramsPerUnit: {},
      refusePercent: 0,
    },
  ]);
});

test.each([
  ['kale: { color: green }', 'kale: color: unknown key'],
  ['Kale: {}', 'Kale: id is not kebab-case'],
  ['kale:', 'kale: expected a mapping'],
  ['kale: { allergens: [wheat] }', 'kale: allergens.0: '],
  ['kale: { nutrientRef: "20218" }', 'kale: nutrientRef: '],
  ['kale: { gramsPerUnit: { handful: 20 } }', 'kale: gramsPerUnit.handful: '],
  ['kale: { parent: greens }', 'kale: unknown parent "greens"'],
  ['kale: { substitutes: [chard] }', 'kale: unknown substitute "chard"'],
  ['kale: { substitutes: [kale] }', 'kale: substitutes contains its own id'],
  ['a: { parent: b }\nb: { parent: a }', 'a: parent cycle a -> b -> a'],
  ['kale: {}\nchard: { synonyms: [Kale] }', 'chard: name "kale" is already used by kale'],
  ['dip: { allergens: [milk] }', 'dip: strictestDiet "vegan" contradicts allergen "milk"'],
  ['hen: { rawProtein: poultry }', 'hen: strictestDiet "vegan" contradicts rawProtein "poultry"'],
  ['celery-root: {}', 'celery-root: allergens lacks "celery", which name "celery root" implies'],
  ['walnuts: {}', 'walnuts: allergens lacks "nuts", which name "walnuts" implies'],
  ['kale: {}\nkale: {}', 'Map keys must be unique at line 2'],
  ['', 'expected a mapping from ingredient ids to entries'],
])('reports the file and cause for %j', (source, expectedCause) => {
  expect(loadFiles({ 'produce.yaml': source }).errors).toContainEqual(
    expect.stringContaining(`ingredients/produce.yaml: ${expectedCause}`),
  );
});

test.each(['eggplant', 'buckwheat', 'nutmeg'])('infers no allergen from a substring of %s', (id) => {
  expect(loadFiles({ 'produce.yaml': `${id}: {}` }).errors).toEqual([]);
});

test('reports a diet that contradicts the aisle', () => {
  expect(loadFiles({ 'meat.yaml': 'ham: { strictestDiet: pescatarian }' }).errors).toEqual([
    'ingredients/meat.yaml: ham: strictestDiet "pescatarian" contradicts aisle "meat"',
  ]);
});

test('reports an id that two files define', () => {
  expect(loadFiles({ 'frozen.yaml': 'pea: {}', 'produce.yaml': 'pea: {}' }).errors).toContain(
    'ingredients/produce.yaml: pea: id "pea" is already used by pea in frozen.yaml',
  );
});

test('reports a file name that is not an aisle', () => {
  expect(loadFiles({ 'fruit.yaml': 'fig: {}' }).errors).toEqual([
    expect.stringContaining('ingredients/fruit.yaml: expected <aisle>.yaml'),
  ]);
});
