import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { nutritionSchema } from '../../src/domain/catalog/nutrition';
import type { ChartFood } from '../../src/domain/fryer/chart-food';
import { compileChart } from './compile-chart';
import { loadDictionary } from './load-dictionary';
import { loadRecipes, type RecipeFile } from './load-recipes';
import { createReferenceData, type ReferenceData } from './reference-data';

export type Cookbook = {
  directory: string;
  data: ReferenceData;
  recipeFiles: RecipeFile[];
  chartFoods: ChartFood[];
  /** Errors in the dictionary and the chart. Each recipe file carries its own. */
  errors: string[];
};

const nutrientTableSchema = v.record(
  v.string(),
  v.object({ name: v.string(), ...nutritionSchema.entries }),
);

export async function loadCookbook(directory: string): Promise<Cookbook> {
  const readFile = (fileName: string) => fs.readFileSync(path.join(directory, fileName), 'utf8');

  const { ingredients, errors } = loadDictionary(directory);
  const nutrientTable = v.parse(nutrientTableSchema, JSON.parse(readFile('nutrients.json')));
  const data = createReferenceData(ingredients, nutrientTable);
  const chartFoods = compileChart(readFile('chart.csv'), data, (cause) =>
    errors.push(`chart.csv: ${cause}`),
  );
  return { directory, data, recipeFiles: await loadRecipes(directory, data), chartFoods, errors };
}
