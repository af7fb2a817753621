import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/cookbook');
const WINGS_PATH = 'recipes/chicken/wings.cook';
const WINGS_SOURCE = fs.readFileSync(path.join(FIXTURE_DIRECTORY, WINGS_PATH), 'utf8');
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cookbook-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function createProject() {
  const directory = fs.mkdtempSync(path.join(temporaryDirectory, 'project-'));
  const getSourcePath = (relativePath) => path.join(directory, 'cookbook', relativePath);
  const getOutputPath = (relativePath) => path.join(directory, 'build', relativePath);
  fs.cpSync(FIXTURE_DIRECTORY, getSourcePath(''), { recursive: true });
  const readOutput = (relativePath) => fs.readFileSync(getOutputPath(relativePath));
  return {
    getSourcePath,
    getOutputPath,
    readOutput,
    readRecipe: () => JSON.parse(readOutput('catalog/catalog.json'))[0],
    writeSource(relativePath, content) {
      fs.mkdirSync(path.dirname(getSourcePath(relativePath)), { recursive: true });
      fs.writeFileSync(getSourcePath(relativePath), content);
    },
    runCli(...args) {
      const nodeArgs = ['--experimental-wasm-modules', '--no-warnings', '--import', 'tsx'];
      const cliArgs = ['--cookbook', getSourcePath(''), '--output', getOutputPath(''), ...args];
      return spawnSync(process.execPath, [...nodeArgs, path.join(__dirname, 'cli.ts'), ...cliArgs], {
        encoding: 'utf8',
      });
    },
  };
}

function createImage(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function createIllustratedProject() {
  const project = createProject();
  project.writeSource('pictures/wings.webp', await createImage(960, 720, 'orange').webp().toBuffer());
  return project;
}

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
      'Preheat to 400 °F for 3 minutes.',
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

describe('a photo beside the recipe', () => {
  let project;
  let photo;
  beforeAll(async () => {
    project = await createIllustratedProject();
    project.runCli();
    // Orientation 6 rotates clockwise, so the black top half becomes the right half.
    const sourcePhoto = createImage(1500, 1000, 'black')
      .extend({ bottom: 1000, background: 'white' })
      .withMetadata({ orientation: 6 });
    project.writeSource('recipes/chicken/wings.JPG', await sourcePhoto.jpeg().toBuffer());
    project.runCli();
    photo = project.readOutput(`catalog/${project.readRecipe().photoUrl}`);
  });

  test('is resized to 960x720', async () => {
    expect(await sharp(photo).metadata()).toMatchObject({ width: 960, height: 720 });
  });

  test('is rotated by its EXIF orientation', async () => {
    const pixels = await sharp(photo).greyscale().raw().toBuffer();
    expect([pixels[0], pixels[959]].map((value) => Math.round(value / 255))).toEqual([1, 0]);
  });

  test('loses its metadata', async () => {
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
  });

  test('replaces the files built from the illustration', () => {
    const { photoUrl, thumbnailUrl } = project.readRecipe();
    const fileNames = fs.readdirSync(project.getOutputPath('catalog/pictures')).sort();
    expect(fileNames.map((fileName) => `pictures/${fileName}`)).toEqual([thumbnailUrl, photoUrl]);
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

test('an unreadable photo fails the build with its file name', () => {
  const project = createProject();
  project.writeSource('recipes/chicken/wings.png', 'not an image');
  expect(project.runCli().stderr).toMatch(/wings\.png: .*unsupported image format/);
});

describe('--check', () => {
  test('prints one line per recipe and writes nothing', () => {
    const project = createProject();
    expect(project.runCli('--check').stdout).toContain('r-1 Wings: 27 min, 272 kcal');
    expect(fs.existsSync(project.getOutputPath(''))).toBe(false);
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
