import Utensils from '@lucide/icons/icons/utensils';

import { RecipeGate } from '../../containers/cooking/recipe-gate';
import { RecipePage } from '../../containers/cooking/recipe-page';
import { StepList } from '../../containers/cooking/step-list';
import { RestrictionBanner } from '../../containers/restriction-warning';
import { localizeText } from '../../domain/amounts/localize-text';
import { formatNutrient } from '../../domain/catalog/labels';
import type { Recipe } from '../../domain/catalog/recipe';
import { getFirstBatchSteps } from '../../domain/cooking/cook-plan';
import { formatMinutes } from '../../domain/text/format-duration';
import { capitalizeText, formatTitleCase } from '../../domain/text/format-text';
import { useAppNavigation } from '../../navigation/routes';
import { useCookPlan } from '../../state/cooking/cook-plan';
import { useSettings } from '../../state/settings';
import { addTogetherDish } from '../../state/together/together-actions';
import { useApp } from '../../state/use-app';
import { Deferred } from '../../ui/deferred';
import { Column } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Heading, Text } from '../../ui/text';
import { IngredientList } from './ingredient-list';
import { NotesSection } from './notes-section';
import { NutritionSection } from './nutrition-section';
import { RecipeActions } from './recipe-actions';
import { RecipeFryerPanel } from './recipe-fryer-panel';

function formatSubtitle({ totalMin, difficulty, cuisine, nutrition }: Recipe): string {
  return [
    formatMinutes(totalMin),
    capitalizeText(difficulty),
    formatTitleCase(cuisine),
    nutrition.kcal !== null && formatNutrient(nutrition.kcal, 'kcal'),
    nutrition.proteinG !== null && formatNutrient(nutrition.proteinG, 'g protein'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function RecipeSections({ recipe }: { recipe: Recipe }) {
  const app = useApp();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const plan = useCookPlan(recipe);

  function openCookTogether() {
    addTogetherDish(app, { source: 'recipe', id: recipe.id, servings: plan.requestedServings });
    navigation.navigate('Together');
  }

  return (
    <>
      <RestrictionBanner food={recipe} />
      <RecipeFryerPanel plan={plan} />
      <Column gap="xxl">
        <IngredientList plan={plan} />
        <Deferred>
          <Column gap="md">
            <Heading>Steps</Heading>
            {recipe.description !== null && (
              <Text color="muted">{localizeText(recipe.description, settings)}</Text>
            )}
            {plan.batchCount > 1 && (
              <Text variant="caption" color="muted">
                These steps show one batch. Start cooking walks you through all {plan.batchCount}.
              </Text>
            )}
            <StepList plan={plan} steps={getFirstBatchSteps(plan)} label="Steps" />
          </Column>
          <LinkRow
            icon={Utensils}
            label="Cook together"
            detail="Add a side that is ready at the same time"
            onPress={openCookTogether}
          />
          <NutritionSection recipe={recipe} />
          <NotesSection recipe={recipe} />
        </Deferred>
      </Column>
    </>
  );
}

function RecipeDetail({ recipe }: { recipe: Recipe }) {
  return (
    <RecipePage
      recipe={recipe}
      subtitle={formatSubtitle(recipe)}
      footer={<RecipeActions recipe={recipe} />}
    >
      <RecipeSections recipe={recipe} />
    </RecipePage>
  );
}

export function RecipeScreen() {
  return <RecipeGate Content={RecipeDetail} />;
}
