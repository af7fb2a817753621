import CalendarDays from '@lucide/icons/icons/calendar-days';

import { Screen, ScreenScroll } from '../../containers/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function PlanIntro({ onOpenPaywall }: { onOpenPaywall(): void }) {
  return (
    <Screen title="Plan">
      <ScreenScroll>
        <EmptyState
          icon={CalendarDays}
          title="A week of meals in one tap"
          message="With Pro, fill your lunches and dinners from your favorites and diet, see each day’s calories and protein, and put the whole week on your shopping list."
        >
          <Button variant="primary" size="large" label="See Pro options" onPress={onOpenPaywall} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
