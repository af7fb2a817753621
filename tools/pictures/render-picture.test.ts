import { createHash } from 'node:crypto';
import { parseDescription } from './description/schema';
import { COATINGS, TOPPINGS } from './foods/registry';
import { renderPicture } from './render-picture';
import { VESSELS } from './scene/vessels/registry';

const SAMPLES_PER_PIXEL = 0.05;
const BASE_PICTURE = {
  vessel: 'plate',
  vesselColor: 'white',
  layout: 'single',
  foods: [{ shape: 'puck' }],
};

function hashPicture(overrides, slug = 'fish-cakes') {
  const { description } = parseDescription({ ...BASE_PICTURE, ...overrides }, `${slug}.cook`);
  return createHash('sha256')
    .update(renderPicture(description, slug, SAMPLES_PER_PIXEL).data)
    .digest('hex');
}

function hashFood(overrides) {
  return hashPicture({ foods: [{ shape: 'puck', ...overrides }] });
}

const baseHash = hashPicture({});

test('a picture does not depend on what was rendered before it', () => {
  hashFood({ shape: 'wing' });
  expect(hashPicture({})).toBe(baseHash);
});

test('another seed gives another picture', () => {
  expect(hashPicture({ seed: 1 })).not.toBe(baseHash);
});

test('two recipes with the same description get different pictures', () => {
  expect(hashPicture({}, 'crab-cakes')).not.toBe(baseHash);
});

test.each(Object.keys(TOPPINGS))('the topping %s changes the picture', (topping) => {
  // A fillet is long enough for the toppings that cover only one end.
  const hashTopping = (color) =>
    hashFood({ shape: 'fillet', toppings: [{ name: topping, color }] });
  expect(hashTopping('green')).not.toBe(hashTopping('red'));
});

test('no two coatings give the same picture', () => {
  const hashes = Object.keys(COATINGS).map((coating) => hashFood({ coating }));
  expect(new Set(hashes).size).toBe(hashes.length);
});

test('no two vessels give the same picture', () => {
  const hashes = Object.keys(VESSELS).map((vessel) => hashPicture({ vessel }));
  expect(new Set(hashes).size).toBe(hashes.length);
});
