import ChartGantt from '@lucide/icons/icons/chart-no-axes-gantt';
import Plus from '@lucide/icons/icons/plus';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useStore } from 'zustand';

import { formatDishNames } from '../../domain/together/timeline-timer';
import { restoreLastDishes } from '../../state/together/together-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LinkRow } from '../../ui/link-row';

export function EmptySelection({ onAddDish }: { onAddDish(): void }) {
  const app = useApp();
  const { run } = useStore(app.stores.together);
  return (
    <>
      <EmptyState
        icon={ChartGantt}
        title="Everything ready at once"
        message="Pick two or three dishes. You’ll get one timeline, with an alert whenever there’s something to do."
      >
        <Button variant="primary" size="large" icon={Plus} label="Add a dish" onPress={onAddDish} />
      </EmptyState>
      {run && (
        <LinkRow
          icon={RotateCcw}
          label="Same as last time"
          detail={formatDishNames(run.timeline)}
          onPress={() => restoreLastDishes(app)}
        />
      )}
    </>
  );
}
