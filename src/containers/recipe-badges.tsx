import type { Recipe } from '../domain/catalog/recipe';
import { formatRestrictionWarning } from '../domain/catalog/restrictions';
import { hasAccess } from '../domain/entitlement/access';
import { useTier } from '../state/entitlement/tier';
import { useSettings } from '../state/settings';
import { Badge, ProBadge } from '../ui/badge';
import { Row } from '../ui/layout';

/** Marks a recipe that the user's tier locks or that conflicts with their diet or allergens. */
export function RecipeBadges({ recipe }: { recipe: Recipe }) {
  const isLocked = !hasAccess(useTier(), recipe);
  const warning = formatRestrictionWarning(recipe, useSettings());
  if (!isLocked && warning === null) return null;

  return (
    <Row wraps gap="xs">
      {isLocked && <ProBadge />}
      {warning !== null && <Badge tone="warning" label={warning} />}
    </Row>
  );
}
