import fs from 'node:fs';
import path from 'node:path';

import { CATEGORIES } from '../../src/domain/catalog/enums';
import type { Recipe } from '../../src/domain/catalog/recipe';
import { normalizeText } from '../../src/domain/text/normalize-text';
import { compileRecipe } from './compile-recipe';
import { createRecipeParser, type ParseRecipe } from './parse-cooklang';
import { resolvePictureSource, type PictureSource } from './picture-source';
import type { ReportError } from './recipe-source';
import type { ReferenceData } from './reference-data';

export type RecipeFile = { filePath: string; slug: string; recipe: Recipe | null; picture: PictureSource; causes: string[] };

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function loadRecipeFile(
  recipesDirectory: string,
  relativePath: string,
  parseRecipe: ParseRecipe,
  data: ReferenceData,
): RecipeFile {
  const causes: string[] = [];
  const reportError: ReportError = (cause) => causes.push(cause);

  const { dir: directoryName, name: slug } = path.parse(relativePath);
  if (!SLUG_PATTERN.test(slug)) reportError('the file name must be kebab-case ASCII');
  const category = CATEGORIES.find((candidate) => candidate === directoryName);
  if (!category) reportError(`the directory must be one of ${CATEGORIES.join(', ')}`);

  const filePath = path.join(recipesDirectory, relativePath);
  const source = parseRecipe(fs.readFileSync(filePath, 'utf8'), reportError);
  const recipe = source && category ? compileRecipe(source, category, data, reportError) : null;
  const picture = resolvePictureSource(filePath, source?.frontMatter, path.dirname(recipesDirectory));
return { filePath, slug, recipe, picture, causes };
}

function listUniqueKeys({ slug, recipe }: RecipeFile): string[] {
  const slugKey = `file name "${slug}"`;
  return recipe ? [slugKey, `id ${recipe.id}`, `title "${normalizeText(recipe.title)}"`] : [slugKey];
}

/** Reports a duplicate on both files, so that checking either one finds it. */
function reportDuplicates(files: RecipeFile[], recipesDirectory: string): void {
  const filesByKey = new Map<string, RecipeFile>();
  const formatCause = (key: string, { filePath }: RecipeFile) =>
    `duplicate ${key}, also in ${path.relative(recipesDirectory, filePath)}`;

  for (const file of files) {
    for (const key of listUniqueKeys(file)) {
      const earlierFile = filesByKey.get(key);
      if (earlierFile) {
        file.causes.push(formatCause(key, earlierFile));
        earlierFile.causes.push(formatCause(key, file));
      }
      filesByKey.set(key, file);
    }
  }
}

/** Compiles every `recipes/<category>/<slug>.cook`, in path order. */
export async function loadRecipes(
  cookbookDirectory: string,
  data: ReferenceData,
): Promise<RecipeFile[]> {
  const parseRecipe = await createRecipeParser();
  const recipesDirectory = path.resolve(cookbookDirectory, 'recipes');
  const files = fs
    .readdirSync(recipesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.cook'))
    .sort()
    .map((relativePath) => loadRecipeFile(recipesDirectory, relativePath, parseRecipe, data));
  reportDuplicates(files, recipesDirectory);
  return files;
}
