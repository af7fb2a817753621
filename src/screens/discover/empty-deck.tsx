import CheckCheck from '@lucide/icons/icons/check-check';
import EyeOff from '@lucide/icons/icons/eye-off';

import { NoMatches } from '../../containers/discovery/no-matches';
import type { ConstraintName } from '../../domain/discovery/eligibility';
import { useAppNavigation } from '../../navigation/routes';
import { resetDeckHistory } from '../../state/discovery/deck-actions';
import { clearFilters, useActiveFilters } from '../../state/discovery/filters';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

const MESSAGES: Record<ConstraintName, string> = {
  restrictions: 'No recipe fits all of your diet settings.',
  filters: 'Remove a filter to get more ideas.',
  tier: 'Only Pro recipes fit your choices.',
};

/** `blockingRule` is null when there are eligible recipes and all of them have been swiped. */
export function EmptyDeck({ blockingRule }: { blockingRule: ConstraintName | null }) {
  const app = useApp();
  const navigation = useAppNavigation();
  const hasFilters = useActiveFilters().length > 0;

  if (blockingRule === null) {
    const message = hasFilters
      ? 'Remove a filter for more ideas, or start over. Your favorites stay saved.'
      : 'Start over any time. Your favorites stay saved.';
    return (
      <EmptyState icon={CheckCheck} title="You've seen them all" message={message}>
        <Button variant="primary" label="Reset" onPress={() => resetDeckHistory(app)} />
      </EmptyState>
    );
  }

  if (hasFilters && blockingRule !== 'restrictions') {
    return <NoMatches message={MESSAGES[blockingRule]} onClearFilters={() => clearFilters(app)} />;
  }

  return (
    <EmptyState icon={EyeOff} title="Nothing to suggest" message={MESSAGES[blockingRule]}>
      <Button
        variant="primary"
        label="Change diet settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </EmptyState>
  );
}
