import { type DietFacts, formatRestrictionWarning } from '../domain/catalog/restrictions';
import { useSettings } from '../state/settings';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Row } from '../ui/layout';

/** Renders nothing for a food that meets the user's diet and allergen settings. */
export function RestrictionBadge({ food }: { food: DietFacts }) {
  const warning = formatRestrictionWarning(food, useSettings());
  if (warning === null) return null;
  return (
    <Row>
      <Badge tone="warning" label={warning} />
    </Row>
  );
}

/** The warning of `RestrictionBadge`, for a detail view. */
export function RestrictionBanner({ food }: { food: DietFacts }) {
  const warning = formatRestrictionWarning(food, useSettings());
  if (warning === null) return null;
  return <Banner message={`${warning} Always check labels.`} />;
}
