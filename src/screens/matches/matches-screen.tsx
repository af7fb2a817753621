import Refrigerator from '@lucide/icons/icons/refrigerator';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, SCREEN_PADDING } from '../../containers/screen';
import { useFeatureGate } from '../../containers/use-feature-gate';
import { hasAccess } from '../../domain/entitlement/access';
import { useAppNavigation } from '../../navigation/routes';
import { useTier } from '../../state/entitlement/tier';
import { useMatches } from '../../state/pantry/use-matches';
import { usePantryIngredientIds } from '../../state/pantry/use-pantry-index';
import { updateSettings, useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { ProBadge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListHeading } from '../../ui/list-heading';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { buildMatchRows, type MatchRow } from './build-match-rows';
import { MatchCard } from './match-card';
import { PurchaseSuggestions } from './purchase-suggestions';

function NoMatches() {
  const navigation = useAppNavigation();
  const isPantryEmpty = usePantryIngredientIds().length === 0;
  return (
    <EmptyState
      icon={Refrigerator}
      title={isPantryEmpty ? 'Your pantry is empty' : 'No matches yet'}
      message="Add what you have at home. Spices and sauces count too."
    >
      <Button variant="primary" label="Add ingredients" onPress={navigation.goBack} />
    </EmptyState>
  );
}

function RestrictionsNote() {
  const { dietPrefs, avoidedAllergens } = useSettings();
  if (dietPrefs.length === 0 && avoidedAllergens.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      Matches follow your diet and allergen settings. Always check labels.
    </Text>
  );
}

export function MatchesScreen() {
  const app = useApp();
  const isAdvanced = hasAccess(useTier(), 'advanced-matching');
  const runWithAccess = useFeatureGate('advanced-matching');
  const prefersSubstitutes = useSettings().includesSubstitutes;
  const includesSubstitutes = isAdvanced && prefersSubstitutes;
  const { matches, listSuggestions, matchLine } = useMatches(includesSubstitutes);
  const rows = useMemo(() => buildMatchRows(matches), [matches]);

  function renderRow({ item: row }: { item: MatchRow }) {
    if (row.type === 'suggestions')
      return <PurchaseSuggestions listSuggestions={listSuggestions} />;
    if (row.type === 'match') return <MatchCard match={row.match} matchLine={matchLine} />;
    return <ListHeading title={row.title} />;
  }

  return (
    <Screen title="Matches" hasBackButton>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <SwitchRow
              label="Include substitutes"
              isOn={includesSubstitutes}
              onChange={(isOn) =>
                runWithAccess(() => updateSettings(app, { includesSubstitutes: isOn }))
              }
              badge={!isAdvanced && <ProBadge />}
            />
            <RestrictionsNote />
            {matches.length === 0 && <NoMatches />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  header: { paddingBottom: SPACING.md },
});
