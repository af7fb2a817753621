import { resolveCatalogUrl } from './catalog-url';

test.each([
  ['https://cdn.example/v1', 'catalog.json', 'https://cdn.example/v1/catalog.json'],
  ['https://cdn.example/v1/', 'pictures/a.webp', 'https://cdn.example/v1/pictures/a.webp'],
  ['https://cdn.example/v1/', 'https://cdn.example/a.jpg', 'https://cdn.example/a.jpg'],
  ['https://cdn.example/v1/', 'https://other.example/a.jpg', null],
  ['https://cdn.example/v1/', '//other.example/a.jpg', null],
  ['https://cdn.example/v1/', '', null],
  ['not a URL', 'catalog.json', null],
])('%s with %p resolves to %p', (catalogUrl, path, expected) => {
  expect(resolveCatalogUrl(catalogUrl, path)).toBe(expected);
});
