import CalendarDays from '@lucide/icons/icons/calendar-days';
import Plus from '@lucide/icons/icons/plus';
import Shuffle from '@lucide/icons/icons/shuffle';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlotSelector } from '../../containers/plan/slot-selector';
import type { PlanEntry, PlanSlot } from '../../domain/plan/plan';
import { isSameSlot } from '../../domain/plan/plan-entries';
import { canDoubleServings } from '../../domain/plan/portions';
import { useAppNavigation } from '../../navigation/routes';
import { useRecipesById } from '../../state/catalog/selectors';
import { updateRecipePreferences } from '../../state/cooking/recipe-preferences';
import {
  removeEntry,
  rescheduleEntry,
  setEntryDoublePortion,
  setEntryServings,
} from '../../state/plan/entry-actions';
import { useHasPlanAccess } from '../../state/plan/use-plan';
import { swapEntry } from '../../state/plan/week-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { ServingsStepper } from '../../ui/servings-stepper';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { MISSING_RECIPE_TITLE } from './entry-card';
import { EntrySummary } from './entry-summary';

function FooterButton(props: { label: string; disabled?: boolean; onPress(): void }) {
  return <Button {...props} variant="primary" size="large" style={LAYOUT_STYLES.fill} />;
}

type EntrySheetProps = { entry: PlanEntry; startDate: string; onClose(): void };

export function EntrySheet({ entry, startDate, onClose }: EntrySheetProps) {
  const { id, date, slot, recipeId, servings, isDoublePortion = false } = entry;
  const app = useApp();
  const navigation = useAppNavigation();
  const isEditable = useHasPlanAccess();
  const recipe = useRecipesById().get(recipeId);
  const [destination, setDestination] = useState<PlanSlot | null>(null);

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  function openRecipe() {
    updateRecipePreferences(app, recipeId, { servings });
    navigation.navigate('Recipe', { recipeId });
  }

  // Both branches return a Sheet, so that iOS keeps one modal presented between them.
  if (destination) {
    const moveButton = (
      <FooterButton
        label="Move here"
        disabled={isSameSlot(destination, entry)}
        onPress={() => closeAndRun(() => rescheduleEntry(app, id, destination))}
      />
    );
    return (
      <Sheet title="Move to" onClose={onClose} footer={moveButton}>
        <SlotSelector value={destination} onChange={setDestination} />
      </Sheet>
    );
  }

  const actions = [
    {
      icon: Shuffle,
      label: 'Swap',
      onPress: () => closeAndRun(() => swapEntry(app, id, startDate)),
    },
    { icon: CalendarDays, label: 'Move', onPress: () => setDestination({ date, slot }) },
    { icon: Trash, label: 'Remove', onPress: () => closeAndRun(() => removeEntry(app, id)) },
    {
      icon: Plus,
      label: `Add another dish to this ${slot}`,
      onPress: () => closeAndRun(() => navigation.navigate('PlanPicker', { date, slot })),
    },
  ];
  return (
    <Sheet
      title={recipe?.title ?? MISSING_RECIPE_TITLE}
      onClose={onClose}
      footer={
        recipe && <FooterButton label="Open recipe" onPress={() => closeAndRun(openRecipe)} />
      }
    >
      <EntrySummary entry={entry} recipe={recipe} />
      {isEditable && (
        <>
          <Row>
            <ServingsStepper
              value={servings}
              onChange={(value) => setEntryServings(app, id, value)}
            />
          </Row>
          {(isDoublePortion || canDoubleServings(servings)) && (
            <SwitchRow
              label="Two servings per person"
              isOn={isDoublePortion}
              onChange={(isOn) => setEntryDoublePortion(app, id, isOn)}
            />
          )}
          <Row wraps>
            {actions.map((action) => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </Row>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
