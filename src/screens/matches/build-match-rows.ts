import { groupByKey } from '../../domain/group-by-key';
import type { RecipeMatch } from '../../domain/pantry/find-matches';
import type { MatchGroup } from '../../domain/pantry/match-group';

export type MatchRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'match'; key: string; match: RecipeMatch }
  | { type: 'suggestions'; key: string };

const GROUP_TITLES: Record<MatchGroup, string> = {
  ready: 'Ready to cook',
  almost: 'Almost there',
  'one-away': 'One ingredient away',
  partial: 'Halfway there',
};

/** The purchase suggestions follow the first group, where a long list cannot hide them. */
export function buildMatchRows(matches: readonly RecipeMatch[]): MatchRow[] {
  const [firstGroupRows = [], ...otherGroupRows] = [
    ...groupByKey(matches, (match) => match.group),
  ].map(([group, groupMatches]): MatchRow[] => [
    { type: 'heading', key: group, title: `${GROUP_TITLES[group]} · ${groupMatches.length}` },
    ...groupMatches.map((match): MatchRow => ({ type: 'match', key: match.recipe.id, match })),
  ]);
  return [...firstGroupRows, { type: 'suggestions', key: 'suggestions' }, ...otherGroupRows.flat()];
}
