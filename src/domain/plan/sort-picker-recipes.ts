import { COURSES } from '../catalog/enums';
import type { Recipe } from '../catalog/recipe';
import { groupByKey } from '../group-by-key';

const GROUP_ORDER = ['favorite', ...COURSES] as const;

/** The order of the picker before anything is typed: favorites, main courses, sides, the rest. */
export function sortPickerRecipes(
  recipes: readonly Recipe[],
  favoriteIds: ReadonlySet<string>,
): Recipe[] {
  const groups = groupByKey(recipes, ({ id, course }) =>
    favoriteIds.has(id) ? 'favorite' : course,
  );
  return GROUP_ORDER.flatMap((group) => groups.get(group) ?? []);
}
