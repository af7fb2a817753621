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

/** The purchase suggestions go at the first group boundary after this many rows. */
const MIN_ROWS_BEFORE_SUGGESTIONS = 6;

export function buildMatchRows(matches: readonly RecipeMatch[]): MatchRow[] {
  const rows = [...groupByKey(matches, (match) => match.group)].flatMap(
    ([group, groupMatches]): MatchRow[] => [
      { type: 'heading', key: group, title: `${GROUP_TITLES[group]} · ${groupMatches.length}` },
      ...groupMatches.map((match): MatchRow => ({ type: 'match', key: match.recipe.id, match })),
    ],
  );
  const boundaryIndex = rows.findIndex(
    (row, index) => row.type === 'heading' && index >= MIN_ROWS_BEFORE_SUGGESTIONS,
  );
  const suggestionsIndex = boundaryIndex === -1 ? rows.length : boundaryIndex;
  rows.splice(suggestionsIndex, 0, { type: 'suggestions', key: 'suggestions' });
  return rows;
}
