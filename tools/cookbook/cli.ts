// Usage: npm run cookbook -- [--cookbook DIRECTORY] [--output DIRECTORY] [--check [PATH...]]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatRecipeLine, formatSummary } from './format-summary';
import { loadCookbook, type Cookbook } from './load-cookbook';
import type { RecipeFile } from './load-recipes';
import { findPictureErrors } from './validate-picture';
import { buildCatalog, writeOutputs } from './write-outputs';

function formatErrors({ directory }: Cookbook, { filePath }: RecipeFile, causes: string[]): string[] {
  return causes.map((cause) => `${path.relative(directory, filePath)}: ${cause}`);
}

function listErrors(cookbook: Cookbook, recipeFiles: RecipeFile[]): string[] {
  const recipeErrors = recipeFiles.flatMap((file) => formatErrors(cookbook, file, file.causes));
  return [...cookbook.errors, ...recipeErrors];
}

/** Skips the files that did not compile, whose picture description may be unreadable. */
async function listPictureErrors(cookbook: Cookbook): Promise<string[]> {
  const errorsByFile = await Promise.all(
    cookbook.recipeFiles
      .filter(({ recipe }) => recipe !== null)
      .map(async (file) => formatErrors(cookbook, file, await findPictureErrors(file))),
  );
  return errorsByFile.flat();
}

function isWithinPath({ filePath }: RecipeFile, selectedPath: string): boolean {
  return !path.relative(selectedPath, filePath).startsWith('..');
}

/** Prints the recipes under `selectedPaths` and returns their errors. */
function checkCookbook(cookbook: Cookbook, selectedPaths: string[]): string[] {
  const { ingredientsById } = cookbook.data;
  const files = cookbook.recipeFiles.filter((file) =>
    selectedPaths.some((selectedPath) => isWithinPath(file, selectedPath)),
  );
  const recipes = files.flatMap(({ recipe, causes }) => (recipe && causes.length === 0 ? recipe : []));
  for (const recipe of recipes) console.log(formatRecipeLine(recipe, ingredientsById));
  console.log(`\n${formatSummary(recipes, ingredientsById)}`);

  const pathErrors = selectedPaths
    .filter((selectedPath) => !files.some((file) => isWithinPath(file, selectedPath)))
    .map((selectedPath) => `${selectedPath}: no recipe at this path`);
  return [...pathErrors, ...listErrors(cookbook, files)];
}

/** Returns the errors, and writes the outputs only if there are none. */
async function buildCookbook(cookbook: Cookbook, outputDirectory: string): Promise<string[]> {
  const errors = [...listErrors(cookbook, cookbook.recipeFiles), ...(await listPictureErrors(cookbook))];
  if (errors.length > 0) return errors;
  const catalog = await buildCatalog(cookbook, outputDirectory);
  if (catalog.errors.length > 0) return catalog.errors;
  writeOutputs(cookbook, catalog, outputDirectory);

  const { data, chartFoods } = cookbook;
  const estimateCount = chartFoods.filter(({ source }) => source === null).length;
  console.log(formatSummary(catalog.recipes, data.ingredientsById));
  console.log(`Dictionary ingredients: ${data.ingredientsById.size}`);
  console.log(`Chart foods: ${chartFoods.length} (${estimateCount} estimates)`);
  return [];
}

async function runCommand(): Promise<string[]> {
  const { values: options, positionals: selectedPaths } = parseArgs({
    allowPositionals: true,
    options: {
      check: { type: 'boolean', default: false },
      cookbook: { type: 'string', default: 'cookbook' },
      output: { type: 'string', default: 'build' },
    },
  });
  if (!options.check && selectedPaths.length > 0) return ['recipe paths require --check'];

  const cookbook = await loadCookbook(options.cookbook);
  if (!options.check) return buildCookbook(cookbook, options.output);
  return checkCookbook(cookbook, selectedPaths.length > 0 ? selectedPaths : [options.cookbook]);
}

runCommand().then((errors) => {
  for (const error of errors) console.error(`error: ${error}`);
  process.exitCode = errors.length > 0 ? 1 : 0;
});
