import { useSettings } from '../../state/settings';
import { Text } from '../../ui/text';

/** Chart foods are generic products whose allergens depend on the brand, so none is recorded. */
export function ChartAllergenNote() {
  if (useSettings().avoidedAllergens.length === 0) return null;
  return (
    <Text variant="captionStrong" color="warning">
      Chart foods are not filtered by your allergens. Check labels.
    </Text>
  );
}
