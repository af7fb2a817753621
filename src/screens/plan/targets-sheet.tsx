import { useState } from 'react';

import { parseTarget } from '../../domain/plan/parse-target';
import { KCAL_TOLERANCE_PERCENT } from '../../domain/plan/targets';
import { usePlan } from '../../state/plan/use-plan';
import { setTargets } from '../../state/plan/week-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

export function TargetsSheet({ onClose }: { onClose(): void }) {
  const app = useApp();
  const { targets } = usePlan();
  const [kcalText, setKcalText] = useState(String(targets.kcal ?? ''));
  const [proteinText, setProteinText] = useState(String(targets.proteinG ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const kcal = parseTarget('kcal', kcalText);
  const protein = parseTarget('proteinG', proteinText);

  function saveTargets() {
    setIsSubmitted(true);
    if (kcal.status === 'invalid' || protein.status === 'invalid') return;
    setTargets(app, { kcal: kcal.value, proteinG: protein.value });
    onClose();
  }

  return (
    <Sheet
      title="Daily targets"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          size="large"
          label="Save targets"
          onPress={saveTargets}
          style={LAYOUT_STYLES.fill}
        />
      }
    >
      <Text color="muted">
        For one person’s lunch and dinner together, without breakfast or snacks. “Plan my week” aims
        within {KCAL_TOLERANCE_PERCENT}% of the calories and at the protein or more. Where one
        serving falls short, it plans two per person.
      </Text>
      <TextField
        label="Calories (kcal)"
        placeholder="No target"
        inputMode="numeric"
        value={kcalText}
        error={isSubmitted && kcal.status === 'invalid' ? kcal.message : null}
        onChangeText={setKcalText}
        onSubmitEditing={saveTargets}
      />
      <TextField
        label="Protein (g)"
        placeholder="No target"
        inputMode="numeric"
        value={proteinText}
        error={isSubmitted && protein.status === 'invalid' ? protein.message : null}
        onChangeText={setProteinText}
        onSubmitEditing={saveTargets}
      />
    </Sheet>
  );
}
