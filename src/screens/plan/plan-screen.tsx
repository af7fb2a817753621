import Lock from '@lucide/icons/icons/lock';
import { useState } from 'react';

import { WeekStepper } from '../../containers/plan/week-stepper';
import { Screen, ScreenScroll } from '../../containers/screen';
import { addDays, getLatestWeekStartOffset } from '../../domain/plan/plan-dates';
import { getWeekEntries } from '../../domain/plan/plan-entries';
import { useAppNavigation } from '../../navigation/routes';
import { useHasPlanAccess, usePlan } from '../../state/plan/use-plan';
import { useToday } from '../../state/plan/use-today';
import { Banner } from '../../ui/banner';
import { PlanIntro } from './plan-intro';
import { ReorderView } from './reorder-view';
import { WeekActions } from './week-actions';
import { WeekGrid } from './week-grid';

export function PlanScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { entries } = usePlan();
  const isEditable = useHasPlanAccess();
  const [selectedDayOffset, setSelectedDayOffset] = useState<number | null>(null);
  const [isReordering, setIsReordering] = useState(false);

  const dayOffset =
    selectedDayOffset ?? (isEditable ? 0 : getLatestWeekStartOffset(entries, today));
  const startDate = addDays(today, dayOffset);
  const week = { startDate, weekEntries: getWeekEntries(entries, startDate) };
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'planning' });
  const startReordering = () => setIsReordering(true);

  if (!isEditable && entries.length === 0) return <PlanIntro onOpenPaywall={openPaywall} />;
  if (isEditable && isReordering) {
    return <ReorderView {...week} onClose={() => setIsReordering(false)} />;
  }
  return (
    <Screen
      title="Plan"
      width="wide"
      headerActions={
        <WeekStepper
          startDate={startDate}
          onShift={(dayCount) => setSelectedDayOffset(dayOffset + dayCount)}
        />
      }
    >
      <ScreenScroll>
        {!isEditable && (
          <Banner
            icon={Lock}
            message="Your plan is saved, but read-only without Pro."
            action={{ label: 'See Pro options', onPress: openPaywall }}
          />
        )}
        <WeekActions
          {...week}
          onReorder={startReordering}
          onShowCurrentWeek={dayOffset === 0 ? undefined : () => setSelectedDayOffset(null)}
        />
        <WeekGrid {...week} onReorder={startReordering} />
      </ScreenScroll>
    </Screen>
  );
}
