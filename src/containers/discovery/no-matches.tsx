import SearchX from '@lucide/icons/icons/search-x';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

type NoMatchesProps = {
  message: string;
  /** Omit it when there is nothing to clear. */
  onClearFilters?(): void;
};

export function NoMatches({ message, onClearFilters }: NoMatchesProps) {
  return (
    <EmptyState icon={SearchX} title="No recipes match" message={message}>
      {onClearFilters && (
        <Button variant="primary" label="Clear filters" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
