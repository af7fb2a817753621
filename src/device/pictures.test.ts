import { createPictures } from './pictures';

const CATALOG_URL = 'https://recipes.invalid/catalog/';
const mockFileNames = new Set();

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({
    exists: true,
    list: () => [...mockFileNames].map((name) => ({ name })),
  })),
  File: jest.fn((_directory, name) => ({
    uri: `file:///${name}`,
    create: () => mockFileNames.add(name),
    write: () => {},
    delete: () => mockFileNames.delete(name),
    rename: (newName) => mockFileNames.add(newName).delete(name),
  })),
}));

function mockResponses(contentType) {
  const headers = { 'Content-Type': contentType };
  global.fetch = jest.fn(async () => new Response('content', { headers }));
}

beforeEach(() => {
  mockFileNames.clear();
  mockResponses('image/webp');
});

test('downloads only the pictures that are not bundled, without cookies', async () => {
  await createPictures(CATALOG_URL, { 'a.webp': 1 }).downloadMissing(['a.webp', 'b.webp']);

  expect(fetch.mock.calls).toMatchObject([[`${CATALOG_URL}b.webp`, { credentials: 'omit' }]]);
});

test('serves a downloaded picture from its file after a restart', async () => {
  await createPictures(CATALOG_URL, {}).downloadMissing(['a.webp']);

  expect(createPictures(CATALOG_URL, {}).getSource('a.webp').uri).toMatch(/^file:.*a\.webp$/);
});

test('deletes a picture that the catalog no longer lists', async () => {
  await createPictures(CATALOG_URL, {}).downloadMissing(['a.webp', 'b.webp']);

  await createPictures(CATALOG_URL, {}).downloadMissing(['b.webp']);

  expect([...mockFileNames]).toEqual([expect.stringContaining('b.webp')]);
});

test('does not save the HTML fallback page as a picture', async () => {
  mockResponses('text/html; charset=utf-8');
  const pictures = createPictures(CATALOG_URL, {});

  await pictures.downloadMissing(['a.webp']);

  expect(pictures.getSource('a.webp')).toBeNull();
});

test('continues after a failed download', async () => {
  const urls = Array.from({ length: 20 }, (_, index) => `${index}.webp`);
  fetch.mockRejectedValueOnce(new TypeError('fetch failed'));

  await createPictures(CATALOG_URL, {}).downloadMissing(urls);

  expect(mockFileNames.size).toBe(19);
});
