import type { Recipe } from '../../domain/catalog/recipe';
import { applyCookFeedback, type CookFeedback } from '../../domain/cooking/recipe-preferences';
import {
  updateRecipePreferences,
  useRecipePreferences,
} from '../../state/cooking/recipe-preferences';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { Card, LAYOUT_STYLES, Row } from '../../ui/layout';
import { LiveText } from '../../ui/live-text';
import { Text } from '../../ui/text';

/** Shows the correction that the user's feedback applies to the recipe's timers, if any. */
export function FeedbackSummary({ recipeId }: { recipeId: string }) {
  const app = useApp();
  const { feedbackPercent } = useRecipePreferences(recipeId);
  if (feedbackPercent === 0) return null;

  return (
    <Row>
      <LiveText variant="caption" style={LAYOUT_STYLES.fill}>
        {`You asked for ${Math.abs(feedbackPercent)}% ${feedbackPercent > 0 ? 'more' : 'less'} time.`}
      </LiveText>
      <Button
        variant="link"
        label="Reset time"
        onPress={() => updateRecipePreferences(app, recipeId, { feedbackPercent: 0 })}
      />
    </Row>
  );
}

export function CookFeedbackCard({ recipe }: { recipe: Recipe }) {
  const app = useApp();
  const currentPercent = useRecipePreferences(recipe.id).feedbackPercent;

  function renderButton(label: string, feedback: CookFeedback) {
    const feedbackPercent = applyCookFeedback(currentPercent, feedback, recipe.rawProtein !== null);
    return (
      <Button
        variant="tonal"
        label={label}
        disabled={feedbackPercent === currentPercent}
        onPress={() => updateRecipePreferences(app, recipe.id, { feedbackPercent })}
      />
    );
  }

  return (
    <Card gap="sm">
      <Text variant="bodyStrong">How was the timing?</Text>
      <Text variant="caption" color="muted">
        Your answer adjusts this recipe’s next timer.
      </Text>
      <Row wraps>
        {renderButton('Needed more', 'needed-more')}
        {renderButton('Needed less', 'needed-less')}
      </Row>
      <FeedbackSummary recipeId={recipe.id} />
    </Card>
  );
}
