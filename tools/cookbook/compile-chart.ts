import { CsvError, parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { LEFTOVERS_DONE_TEMP_F } from '../../src/domain/catalog/food-safety';
import { chartFoodSchema, type ChartFood, type ChartGroup } from '../../src/domain/fryer/chart-food';
import { normalizeText } from '../../src/domain/text/normalize-text';
import { deriveChartDiet, UNKNOWN_NAME } from './derive-chart-diet';
import type { ReportError } from './recipe-source';
import type { ReferenceData } from './reference-data';
import { findFryerRangeErrors } from './temperatures';
import {
  findDonenessErrors,
  getRawProteinRequirement,
  type SafetyRequirement,
} from './validate-safety';
import { findNotationErrors } from './validate-text';

type Row = Record<string, string>;

const ANIMAL_GROUPS: ChartGroup[] = ['poultry', 'meat', 'seafood'];

function parseRows(csv: string, reportError: ReportError): Row[] {
  try {
    return parse<Row>(csv, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    reportError(error.message);
    return [];
  }
}

function splitCell(cell: string | undefined): string[] {
  return cell ? cell.split(';').map((value) => value.trim()) : [];
}

/** Converts cells to their field types. An empty cell is null, or 0 for a count. */
function convertRow(row: Row): Record<string, unknown> {
  return {
    ...row,
    id: normalizeText(row.name ?? '').replaceAll(' ', '-'),
    synonyms: splitCell(row.synonyms),
    tempF: Number(row.tempF),
    minMinutes: Number(row.minMinutes),
    maxMinutes: Number(row.maxMinutes),
    turnAction: row.turnAction || null,
    turnCount: Number(row.turnCount),
    doneTempF: row.doneTempF ? Number(row.doneTempF) : null,
    restMin: Number(row.restMin),
    rawProtein: row.rawProtein || null,
    servingsPerLoad: Number(row.servingsPerLoad),
    source: row.source || null,
  };
}

function listRequirements({ rawProtein, state, group }: ChartFood): SafetyRequirement[] {
  const requirements = rawProtein ? [getRawProteinRequirement(rawProtein)] : [];
  // Meat without rawProtein counts as precooked, so that an empty cell cannot skip the check.
  const isPrecookedMeat = rawProtein === null && ANIMAL_GROUPS.includes(group);
  if (state === 'reheated' || isPrecookedMeat) {
    const foodLabel = 'reheated or precooked food';
    requirements.push({ foodLabel, doneTempF: LEFTOVERS_DONE_TEMP_F, restMin: 0 });
  }
  return requirements;
}

function findFoodErrors(food: ChartFood): string[] {
  const causes = [
    ...findFryerRangeErrors(food.tempF),
    ...findDonenessErrors(food, listRequirements(food)),
    ...[food.size, food.doneCue].flatMap(findNotationErrors),
  ];
  if (food.minMinutes > food.maxMinutes) causes.push('minMinutes exceeds maxMinutes');
  if ((food.turnAction === null) !== (food.turnCount === 0)) {
    causes.push('set both turnAction and turnCount, or neither');
  }
  if (food.rawProtein === null && /\braw\b/i.test(`${food.name} ${food.size}`)) {
    causes.push('a food described as raw needs rawProtein');
  }
  if (food.state === 'reheated' && food.allergens !== null) {
    causes.push(`a reheated food needs "${UNKNOWN_NAME}" in ingredients`);
  }
  return causes;
}

export function compileChart(csv: string, data: ReferenceData, reportError: ReportError): ChartFood[] {
  const foodsById = new Map<string, ChartFood>();
  for (const row of parseRows(csv, reportError)) {
    const reportRowError: ReportError = (cause) => reportError(`${row.name}: ${cause}`);
    const dietFacts = deriveChartDiet(splitCell(row.ingredients), data, reportRowError);
    const result = v.safeParse(chartFoodSchema, { ...convertRow(row), ...dietFacts });
    if (!result.success) {
      for (const issue of result.issues) reportRowError(`${v.getDotPath(issue)}: ${issue.message}`);
      continue;
    }
    const food = result.output;
    if (foodsById.has(food.id)) reportRowError('duplicate name');
    findFoodErrors(food).forEach(reportRowError);
    foodsById.set(food.id, food);
  }
  return [...foodsById.values()];
}
