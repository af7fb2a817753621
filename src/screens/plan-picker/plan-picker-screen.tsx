import CalendarX from '@lucide/icons/icons/calendar-x';

import { PaywallContent } from '../../containers/paywall/paywall-content';
import { Screen, ScreenScroll } from '../../containers/screen';
import { parseSlot } from '../../domain/plan/plan-entries';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useHasPlanAccess } from '../../state/plan/use-plan';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RecipePicker } from './recipe-picker';

export function PlanPickerScreen() {
  const navigation = useAppNavigation();
  const planSlot = parseSlot(useRouteParams<'PlanPicker'>());
  const hasPlanAccess = useHasPlanAccess();
  const openPlan = () => navigation.popTo('Tabs', { screen: 'Plan' });

  if (!planSlot) {
    return (
      <Screen title="Add a meal" hasBackButton>
        <ScreenScroll>
          <EmptyState
            icon={CalendarX}
            title="This link has no valid day or meal"
            message="Open your plan and choose a lunch or dinner there."
          >
            <Button variant="primary" label="Open plan" onPress={openPlan} />
          </EmptyState>
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen title={`Add ${planSlot.slot}`} hasBackButton>
      {hasPlanAccess ? (
        <RecipePicker planSlot={planSlot} onAdded={openPlan} />
      ) : (
        <ScreenScroll>
          <PaywallContent feature="planning" />
        </ScreenScroll>
      )}
    </Screen>
  );
}
