const DECIMAL_PATTERN = /^(<\s*)?(\d+(?:[.,]\d+)?)$/;

/**
 * Parses a Ciqual or USDA cell. An empty cell or "-" is unknown (null), "traces" is 0, and an
 * upper bound such as "< 0,5" is half of the bound.
 */
export function parseNutrientValue(cell: string): number | null {
  const text = cell.trim();
  if (text === '' || text === '-') return null;
  if (text === 'traces') return 0;

  const [, lessThanSign, digits] = DECIMAL_PATTERN.exec(text) ?? [];
  if (digits === undefined) throw new Error(`Invalid nutrient value "${cell}"`);
  const value = Number(digits.replace(',', '.'));
  return lessThanSign ? value / 2 : value;
}
