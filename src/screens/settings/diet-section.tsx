import { ALLERGENS, DIET_TAGS } from '../../domain/catalog/enums';
import { ALLERGEN_LABELS } from '../../domain/catalog/labels';
import { capitalizeText } from '../../domain/text/format-text';
import { updateSettings, useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { CheckboxChips } from '../../ui/chip-group';
import { Text } from '../../ui/text';

const DIET_OPTIONS = DIET_TAGS.map((value) => ({ value, label: capitalizeText(value) }));
const ALLERGEN_OPTIONS = ALLERGENS.map((value) => ({
  value,
  label: capitalizeText(ALLERGEN_LABELS[value]),
}));

export function DietSection() {
  const app = useApp();
  const settings = useSettings();
  return (
    <>
      <CheckboxChips
        label="Diet preferences"
        options={DIET_OPTIONS}
        values={settings.dietPrefs}
        onChange={(dietPrefs) => updateSettings(app, { dietPrefs })}
      />
      <CheckboxChips
        label="Allergens to avoid"
        options={ALLERGEN_OPTIONS}
        values={settings.avoidedAllergens}
        onChange={(avoidedAllergens) => updateSettings(app, { avoidedAllergens })}
      />
      <Text variant="caption" color="muted">
        Every suggestion follows these. Allergens are worked out from typical ingredients, so always
        check labels.
      </Text>
    </>
  );
}
