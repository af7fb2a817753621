import ChefHat from '@lucide/icons/icons/chef-hat';

import { BatchSummary } from '../../containers/cooking/batch-summary';
import { CookFeedbackCard } from '../../containers/cooking/cook-feedback';
import { RecipeGate } from '../../containers/cooking/recipe-gate';
import { StepList } from '../../containers/cooking/step-list';
import { Screen, ScreenScroll } from '../../containers/screen';
import type { Recipe } from '../../domain/catalog/recipe';
import { splitByBatch } from '../../domain/cooking/split-by-batch';
import { hasAccess } from '../../domain/entitlement/access';
import { formatItemCount } from '../../domain/text/format-text';
import { useAppNavigation } from '../../navigation/routes';
import { useCookPlan } from '../../state/cooking/cook-plan';
import { useRecipePreferences } from '../../state/cooking/recipe-preferences';
import { useTier } from '../../state/entitlement/tier';
import { ProBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Divider, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/window-layout';

function RecipeSteps({ recipe }: { recipe: Recipe }) {
  const navigation = useAppNavigation();
  const tier = useTier();
  const { isNarrow } = useWindowLayout();
  const plan = useCookPlan(recipe);
  const { note } = useRecipePreferences(recipe.id);

  const headerActions = (
    <Row gap="xs">
      {!hasAccess(tier, 'cook-mode') && <ProBadge />}
      <Button
        icon={isNarrow ? undefined : ChefHat}
        label="Cook Mode"
        onPress={() => navigation.navigate('CookMode', { recipeId: recipe.id })}
      />
    </Row>
  );

  return (
    <Screen title="Steps" hasBackButton headerActions={headerActions}>
      <ScreenScroll>
        <Column gap="xs">
          <Text variant="bodyStrong">{`${recipe.title} · ${formatItemCount(plan.servings, 'serving')}`}</Text>
          <BatchSummary plan={plan} />
          {note.trim() !== '' && <Text variant="caption" color="muted">{`My note: ${note}`}</Text>}
        </Column>
        {splitByBatch(plan).map(({ batchLabel, startIndex, steps }) => (
          <Column key={startIndex} gap="lg">
            <Divider />
            {batchLabel !== null && <Heading>{batchLabel}</Heading>}
            <StepList
              plan={plan}
              steps={steps}
              label={batchLabel ?? 'Steps'}
              firstNumber={startIndex + 1}
            />
          </Column>
        ))}
        <CookFeedbackCard recipe={recipe} />
      </ScreenScroll>
    </Screen>
  );
}

export function StepsScreen() {
  return <RecipeGate Content={RecipeSteps} />;
}
