import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { RecipeRow } from '../../containers/recipe-row';
import type { Recipe } from '../../domain/catalog/recipe';
import { describeMatch, type MatchDetail } from '../../domain/pantry/describe-match';
import type { RecipeMatch } from '../../domain/pantry/find-matches';
import { roundMatchPercent } from '../../domain/pantry/match-group';
import type { LineMatcher } from '../../domain/pantry/pantry-coverage';
import { useAppNavigation } from '../../navigation/routes';
import { useCatalog } from '../../state/catalog/selectors';
import { addMissingToList } from '../../state/shopping/add-to-list';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconText } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

function IngredientChip({ recipe, detail }: { recipe: Recipe; detail: MatchDetail }) {
  const app = useApp();
  const isOnList = useStore(app.stores.shoppingList, ({ items }) =>
    items.some((item) => item.recipeId === recipe.id && item.ingredientId === detail.ingredientId),
  );
  const actionLabel = detail.kind === 'missing' ? 'Add missing to list' : 'Add to list';
  return (
    <Chip
      icon={isOnList ? Check : Plus}
      label={isOnList ? `${detail.label} · on list` : detail.label}
      aria-label={`${actionLabel}: ${detail.name}${isOnList ? ', on list' : ''}`}
      onPress={() => addMissingToList(app, recipe, [detail.ingredientId])}
    />
  );
}

type IngredientChipsProps = { title: string; recipe: Recipe; details: MatchDetail[] };

function IngredientChips({ title, recipe, details }: IngredientChipsProps) {
  if (details.length === 0) return null;
  return (
    <Row wraps style={styles.chips}>
      <Text variant="caption" color="muted">
        {title}
      </Text>
      {details.map((detail) => (
        <IngredientChip key={detail.ingredientId} recipe={recipe} detail={detail} />
      ))}
    </Row>
  );
}

export function MatchCard({ match, matchLine }: { match: RecipeMatch; matchLine: LineMatcher }) {
  const { recipe, percent, group } = match;
  const app = useApp();
  const navigation = useAppNavigation();
  const details = describeMatch(recipe, matchLine, useCatalog().ingredientsById);
  const missing = details.filter(({ kind }) => kind === 'missing');
  const assumed = details.filter(({ kind }) => kind === 'assumed');
  const substituted = details.filter(({ kind }) => kind === 'substituted');

  return (
    <Column role="group" aria-label={recipe.title} style={styles.container}>
      <RecipeRow
        recipe={recipe}
        onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
        trailing={
          <Text
            variant="figureSmall"
            color={group === 'ready' ? 'good' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {`${roundMatchPercent(percent)}%`}
          </Text>
        }
      >
        {substituted.map(({ ingredientId, label }) => (
          <IconText key={ingredientId} icon={ArrowLeftRight} color="good">
            {`Use ${label}`}
          </IconText>
        ))}
        {assumed.length + missing.length > 0 && (
          <Row wraps>
            <IngredientChips title="Missing" recipe={recipe} details={missing} />
            <IngredientChips title="Uses" recipe={recipe} details={assumed} />
          </Row>
        )}
        {missing.length > 0 && (
          <Button
            variant="tonal"
            icon={ShoppingBasket}
            label="Add missing to list"
            onPress={() =>
              addMissingToList(
                app,
                recipe,
                missing.map(({ ingredientId }) => ingredientId),
              )
            }
          />
        )}
      </RecipeRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
  chips: { maxWidth: '100%' },
});
