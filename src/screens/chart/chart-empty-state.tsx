import SearchX from '@lucide/icons/icons/search-x';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

type ChartEmptyStateProps = {
  /** True when clearing the filter would show at least one food. */
  hasHiddenFoods: boolean;
  onClearFilter(): void;
};

export function ChartEmptyState({ hasHiddenFoods, onClearFilter }: ChartEmptyStateProps) {
  const navigation = useAppNavigation();

  if (hasHiddenFoods) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing with these filters"
        message="Clear them to see more foods."
      >
        <Button variant="primary" label="Clear filters" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="Not in the chart"
      message="Try another name, or convert the oven directions on the package."
    >
      <Button variant="primary" label="From oven" onPress={() => navigation.navigate('Oven')} />
    </EmptyState>
  );
}
