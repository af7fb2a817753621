import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { updatePictures } from './update-pictures';

const PICTURE = '{ vessel: plate, layout: single, foods: [{ shape: puck }] }';

let cookbookDirectory;

function writeRecipeFile(relativePath, content) {
  const filePath = path.join(cookbookDirectory, 'recipes', relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

function writeRecipe(name, picture = PICTURE, steps = 'Cook.') {
  writeRecipeFile(`${name}.cook`, `---\npicture: ${picture}\n---\n${steps}\n`);
}

async function runUpdate(overrides = {}) {
  const renderedSlugs = [];
  const { errors } = await updatePictures({
    cookbookDirectory,
    selectors: [],
    isForced: false,
    samplesPerPixel: 0.025,
    onRendered: (picturePath) => renderedSlugs.push(path.parse(picturePath).name),
    ...overrides,
  });
  return { renderedSlugs, errors };
}

beforeEach(() => {
  cookbookDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pictures-'));
  writeRecipe('seafood/fish-cakes');
});

afterEach(() => fs.rmSync(cookbookDirectory, { recursive: true }));

test('writes a 960x720 WebP named after the slug', async () => {
  await runUpdate();
  const picture = fs.readFileSync(path.join(cookbookDirectory, 'pictures/fish-cakes.webp'));
  expect(await sharp(picture).metadata()).toMatchObject({
    format: 'webp',
    width: 960,
    height: 720,
  });
});

describe('an existing picture', () => {
  beforeEach(() => runUpdate());

  test('is kept when only the steps and the field order change', async () => {
    writeRecipe(
      'seafood/fish-cakes',
      '{ foods: [{ shape: puck }], layout: single, vessel: plate }',
      'Serve.',
    );
    expect((await runUpdate()).renderedSlugs).toEqual([]);
  });

  test('is rendered again when its description changes', async () => {
    writeRecipe('seafood/fish-cakes', PICTURE.replace('plate', 'bowl'));
    expect((await runUpdate()).renderedSlugs).toEqual(['fish-cakes']);
  });

  test('is rendered again when forced', async () => {
    expect((await runUpdate({ isForced: true })).renderedSlugs).toEqual(['fish-cakes']);
  });
});

test('skips a recipe with a photo beside it', async () => {
  writeRecipeFile('seafood/fish-cakes.JPG', '');
  expect(await runUpdate()).toEqual({ renderedSlugs: [], errors: [] });
});

test.each(['fritters', 'snacks'])('the selector %s limits the update', async (selector) => {
  writeRecipe('snacks/fritters');
  expect((await runUpdate({ selectors: [selector] })).renderedSlugs).toEqual(['fritters']);
});

test('a directory path selects the recipes under it', async () => {
  writeRecipe('snacks/fritters');
  const selectors = [path.join(cookbookDirectory, 'recipes/snacks')];
  expect((await runUpdate({ selectors })).renderedSlugs).toEqual(['fritters']);
});

test('reports a selector that matches nothing', async () => {
  expect((await runUpdate({ selectors: ['wings'] })).errors).toEqual(['No recipe matches "wings"']);
});

test('reports a recipe without a description and renders the others', async () => {
  writeRecipeFile('chicken/wings.cook', '---\ntitle: Wings\n---\n');
  expect(await runUpdate()).toEqual({
    renderedSlugs: ['fish-cakes'],
    errors: [expect.stringContaining('wings.cook: picture: required field is missing')],
  });
});
