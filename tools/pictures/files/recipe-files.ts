import fs from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { parseDescription, type Description } from '../description/schema';
import { computeCacheKey } from './cache-key';

const RECIPE_EXTENSION = '.cook';
const FRONT_MATTER_PATTERN = /^\uFEFF?---\r?\n(.*?)\r?\n---/s;

type RecipePicture = { slug: string; description: Description; cacheKey: string };

type LoadResult =
  { status: 'valid'; picture: RecipePicture } | { status: 'invalid'; errors: string[] };

function getSlug(recipePath: string): string {
  return path.basename(recipePath, RECIPE_EXTENSION);
}

export function listRecipePaths(recipesDirectory: string): string[] {
  return fs
    .readdirSync(recipesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(RECIPE_EXTENSION))
    .sort()
    .map((relativePath) => path.join(recipesDirectory, relativePath));
}

/** A selector is a slug, a category, or the path of a recipe or of a directory above it. */
export function isSelectedBy(recipePath: string, selector: string): boolean {
  const names = [getSlug(recipePath), path.basename(path.dirname(recipePath))];
  return names.includes(selector) || !path.relative(selector, recipePath).startsWith('..');
}

export function loadRecipePicture(recipePath: string): LoadResult {
  const [, yamlText = ''] = FRONT_MATTER_PATTERN.exec(fs.readFileSync(recipePath, 'utf8')) ?? [];
  const frontMatter = parseDocument(yamlText);
  if (frontMatter.errors.length > 0) {
    return {
      status: 'invalid',
      errors: frontMatter.errors.map(({ message }) => `${recipePath}: front matter: ${message}`),
    };
  }
  const rawPicture: unknown = frontMatter.toJS()?.picture;
  const result = parseDescription(rawPicture, recipePath);
  if (result.status === 'invalid') return result;
  return {
    status: 'valid',
    picture: {
      slug: getSlug(recipePath),
      description: result.description,
      cacheKey: computeCacheKey(rawPicture),
    },
  };
}
