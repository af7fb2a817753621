import { clearFilters, useActiveFilters } from '../../state/discovery/filters';
import { useApp } from '../../state/use-app';
import { NoMatches } from './no-matches';

type NoResultsProps = {
  /** What else to try, such as "other words". */
  alternative: string;
  /** How many results the diet settings hide. */
  hiddenCount: number;
  /** Runs for "Clear filters" when no filter is active. */
  onClearQuery?(): void;
};

/** The empty state of a list of recipes, which names what emptied it. */
export function NoResults({ alternative, hiddenCount, onClearQuery }: NoResultsProps) {
  const app = useApp();
  const hasFilters = useActiveFilters().length > 0;

  function formatMessage(): string {
    if (hiddenCount > 0) return `Your diet settings hide every match. Try ${alternative}.`;
    return hasFilters ? `Remove a filter or try ${alternative}.` : `Try ${alternative}.`;
  }

  return (
    <NoMatches
      message={formatMessage()}
      onClearFilters={hasFilters ? () => clearFilters(app) : onClearQuery}
    />
  );
}
