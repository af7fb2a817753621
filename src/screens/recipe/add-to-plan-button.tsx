import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import { useState } from 'react';

import { SlotSelector } from '../../containers/plan/slot-selector';
import { useFeatureGate } from '../../containers/use-feature-gate';
import type { Recipe } from '../../domain/catalog/recipe';
import type { PlanSlot } from '../../domain/plan/plan';
import { listEmptySlots } from '../../domain/plan/plan-entries';
import { addEntry } from '../../state/plan/entry-actions';
import { usePlan } from '../../state/plan/use-plan';
import { useToday } from '../../state/plan/use-today';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { ServingsStepper } from '../../ui/servings-stepper';
import { Sheet } from '../../ui/sheet';

function AddToPlanSheet({ recipe, onClose }: { recipe: Recipe; onClose(): void }) {
  const app = useApp();
  const today = useToday();
  const { entries } = usePlan();
  const [servings, setServings] = useState(useSettings().householdSize);
  const [planSlot, setPlanSlot] = useState<PlanSlot>(() => {
    const firstEmptyDinner = listEmptySlots(entries, today).find(({ slot }) => slot === 'dinner');
    return firstEmptyDinner ?? { date: today, slot: 'dinner' };
  });

  function addRecipe() {
    addEntry(app, { ...planSlot, recipeId: recipe.id, servings });
    onClose();
  }

  return (
    <Sheet
      title="Add to plan"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          size="large"
          label={`Add to ${planSlot.slot}`}
          onPress={addRecipe}
          style={LAYOUT_STYLES.fill}
        />
      }
    >
      <SlotSelector value={planSlot} onChange={setPlanSlot} />
      <Row>
        <ServingsStepper value={servings} onChange={setServings} />
      </Row>
    </Sheet>
  );
}

export function AddToPlanButton({ recipe }: { recipe: Recipe }) {
  const runWithAccess = useFeatureGate('planning');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="secondary"
        size="large"
        icon={CalendarPlus}
        label="Add to plan"
        onPress={() => runWithAccess(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && <AddToPlanSheet recipe={recipe} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
