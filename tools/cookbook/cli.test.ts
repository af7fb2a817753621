import fs from 'node:fs';
import sharp from 'sharp';

import { createIllustratedProject, createProject, removeProjects, WINGS_PATH, WINGS_SOURCE } from './fixtures/project';

afterAll(removeProjects);

describe('a build of a valid cookbook', () => {
  let project;
  let result;
  beforeAll(async () => {
    project = await createIllustratedProject();
    result = project.runCli();
  });

  test('prints the counts and no error', () => {
    expect(result).toMatchObject({ status: 0, stderr: '' });
    expect(result.stdout).toContain('Recipes: 1 (1 free)');
  });

  test('renders Cooklang markup as plain text', () => {
    expect(project.readRecipe().steps.map(({ text }) => text)).toEqual([
      'Preheat the air fryer to 400 °F for 3 minutes.',
      'Toss 1 lb chicken wings with 1½ tsp olive oil. Make 2 piles with 4 each.',
      'Fill the basket with the wings.',
      'Cook at 400 °F for 22 minutes, shaking halfway, to 165 °F.',
      'Rest for 2 minutes.',
    ]);
  });

  test('marks every amount except the fixed one', () => {
    const { text, amounts } = project.readRecipe().steps[1];
    expect(amounts.map(({ start, end }) => text.slice(start, end))).toEqual([
      '1 lb chicken wings',
      '1½ tsp olive oil',
      '2',
    ]);
  });

  test('reads notes, fractions and the optional modifier', () => {
    expect(project.readRecipe().ingredients).toMatchObject([
      { ingredientId: 'chicken-wing', qty: 1, unit: 'lb', optional: false, note: 'split' },
      { ingredientId: 'olive-oil', qty: 1.5, unit: 'tsp', optional: true, note: null },
    ]);
  });

  test('publishes the illustration without encoding it again', () => {
    const illustration = fs.readFileSync(project.getSourcePath('pictures/wings.webp'));
    expect(project.readOutput(`catalog/${project.readRecipe().photoUrl}`)).toEqual(illustration);
  });

  test('writes a 400x300 thumbnail', async () => {
    const thumbnail = project.readOutput(`catalog/${project.readRecipe().thumbnailUrl}`);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  test('embeds a short placeholder', () => {
    expect(project.readRecipe().placeholderUri).toMatch(/^data:image\/webp;base64,.{20,180}$/);
  });

  test('maps each picture URL to a bundled asset', () => {
    const { photoUrl } = project.readRecipe();
    expect(String(project.readOutput('bundled/pictures.ts'))).toContain(
      `'${photoUrl}': require('../catalog/${photoUrl}')`,
    );
  });

  test('writes the chart', () => {
    expect(JSON.parse(project.readOutput('bundled/chart.json'))).toMatchObject([
      { id: 'frozen-fries' },
    ]);
  });

  test('rewrites no file when repeated', () => {
    const getModifiedTimes = () =>
      ['catalog.json', project.readRecipe().photoUrl].map(
        (url) => fs.statSync(project.getOutputPath(`catalog/${url}`)).mtimeMs,
      );
    const expectedTimes = getModifiedTimes();
    project.runCli();
    expect(getModifiedTimes()).toEqual(expectedTimes);
  });
});

describe('a build with several invalid recipes', () => {
  let project;
  let result;
  beforeAll(() => {
    project = createProject();
    project.writeSource('recipes/chicken/copy.cook', WINGS_SOURCE);
    project.writeSource('recipes/chicken/syntax.cook', WINGS_SOURCE.replace('1%lb', '1/0%lb'));
    project.writeSource('recipes/chicken/yaml.cook', WINGS_SOURCE.replace('Crisp', 'Crisp: hot'));
    project.writeSource('recipes/chicken/empty.cook', '');
    project.writeSource('recipes/chicken/note.cook', '> A note.');
    project.writeSource('recipes/birds/duck.cook', WINGS_SOURCE);
    result = project.runCli();
  });

  test('fails without writing', () => {
    expect(result.status).toBe(1);
    expect(fs.existsSync(project.getOutputPath(''))).toBe(false);
  });

  test.each([
    'copy.cook: duplicate id r-1',
    'copy.cook: duplicate title "wings"',
    'syntax.cook: invalid Cooklang: Error: Division by zero',
    'yaml.cook: front matter: Nested mappings are not allowed',
    'empty.cook: front matter: expected a YAML mapping',
    'note.cook: sections (=) and note blocks (>) are not supported',
    'duck.cook: the directory must be one of',
  ])('reports %s', (expectedError) => {
    expect(result.stderr).toContain(expectedError);
  });
});

describe('--check', () => {
  test('prints one line per recipe and writes nothing', () => {
    const project = createProject();
    expect(project.runCli('--check').stdout).toContain('r-1 Wings: 27 min, 272 kcal');
    expect(fs.existsSync(project.getOutputPath(''))).toBe(false);
  });

  test('counts an optional ingredient that is not a staple', () => {
    const project = createProject();
    project.writeSource(WINGS_PATH, `${WINGS_SOURCE}\nTop with @?garlic{1%clove}.`);
    expect(project.runCli('--check').stdout).toContain('2 non-staples');
  });

  test('ignores errors in recipes outside the given paths', () => {
    const project = createProject();
    project.writeSource('recipes/snacks/empty.cook', '');
    expect(project.runCli('--check', project.getSourcePath('recipes/chicken')).status).toBe(0);
  });

  test('refuses a path that holds no recipe', () => {
    expect(createProject().runCli('--check', 'missing').stderr).toContain('missing: no recipe');
  });

  test('accepts a byte order mark and CRLF line endings', () => {
    const project = createProject();
    project.writeSource(WINGS_PATH, `\uFEFF${WINGS_SOURCE.replaceAll('\n', '\r\n')}`);
    expect(project.runCli('--check')).toMatchObject({ status: 0, stderr: '' });
  });
});
