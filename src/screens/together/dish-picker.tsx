import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { RecipeBadges } from '../../containers/recipe-badges';
import { RestrictionBadge } from '../../containers/restriction-warning';
import type { DishOption } from '../../domain/together/dish-matches';
import type { DishKey } from '../../domain/together/together-draft';
import { useSettings } from '../../state/settings';
import { addTogetherDish } from '../../state/together/together-actions';
import { useDishMatches } from '../../state/together/use-dish-matches';
import { useApp } from '../../state/use-app';
import { RadioChips } from '../../ui/chip-group';
import { Icon } from '../../ui/icon';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DishThumbnail } from './dish-thumbnail';

function OptionRow({ option, onPress }: { option: DishOption; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.option}>
      <DishThumbnail recipe={option.recipe} />
      <Column style={LAYOUT_STYLES.fill}>
        <Text variant="bodyStrong">{option.name}</Text>
        <Text variant="caption" color="muted">
          {option.summary}
        </Text>
        {option.recipe && <RecipeBadges recipe={option.recipe} />}
        {option.chartFood && <RestrictionBadge food={option.chartFood} />}
      </Column>
      <Icon icon={Plus} color="accent" />
    </Touchable>
  );
}

export function DishPicker({ onClose }: { onClose(): void }) {
  const app = useApp();
  const { householdSize } = useSettings();
  const { dishes } = useStore(app.stores.together);
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<DishKey['source']>('recipe');
  const matchesBySource = useDishMatches(query);
  const { options, matchCount } = matchesBySource[source];
  // Keeps the sheet at full height, so the search field does not move as the results change.
  const listStyle = { minHeight: useWindowDimensions().height * 0.7 };

  function addDish(id: string) {
    addTogetherDish(app, { source, id, servings: dishes[0]?.servings ?? householdSize });
    onClose();
  }

  return (
    <Sheet title="Add a dish" onClose={onClose}>
      <SearchField
        label="Search dishes"
        placeholder="Salmon, fries…"
        value={query}
        onChangeText={setQuery}
      />
      <RadioChips<DishKey['source']>
        label="Look in"
        hidesLabel
        options={[
          { value: 'recipe', label: `Recipes (${matchesBySource.recipe.matchCount})` },
          { value: 'chart', label: `Cook chart (${matchesBySource.chart.matchCount})` },
        ]}
        value={source}
        onChange={setSource}
      />
      <Column gap="md" style={listStyle}>
        {options.map((option) => (
          <OptionRow key={option.id} option={option} onPress={() => addDish(option.id)} />
        ))}
        {matchCount === 0 && (
          <Text color="muted">Nothing here matches. Try another word or the other list.</Text>
        )}
        {matchCount > options.length && (
          <Text variant="caption" color="muted">
            Search to find the other {matchCount - options.length}.
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
