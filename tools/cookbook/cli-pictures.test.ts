import fs from 'node:fs';
import sharp from 'sharp';

import { createIllustratedProject, createProject, removeProjects, WINGS_PATH, WINGS_SOURCE } from './fixtures/project';

afterAll(removeProjects);

function createImage(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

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

test('an unreadable photo fails the build with its file name', () => {
  const project = createProject();
  project.writeSource('recipes/chicken/wings.png', 'not an image');
  expect(project.runCli().stderr).toMatch(/wings\.png: .*unsupported image format/);
});

test('a recipe without a picture fails the build', () => {
  expect(createProject().runCli()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('wings.cook: no picture; add a photo or run'),
  });
});

test('an illustration of an earlier description fails the build', async () => {
  const project = await createIllustratedProject();
  project.writeSource(WINGS_PATH, WINGS_SOURCE.replace('[wing]', '[drumstick]'));
  expect(project.runCli()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('wings.cook: the illustration is out of date'),
  });
});

test('a recipe with a photo needs no illustration', async () => {
  const project = createProject();
  project.writeSource('recipes/chicken/wings.png', await createImage(96, 72, 'red').png().toBuffer());
  expect(project.runCli()).toMatchObject({ status: 0, stderr: '' });
});
