import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActiveFilterChips } from '../../containers/discovery/active-filter-chips';
import { Screen, SCREEN_PADDING } from '../../containers/screen';
import { useActiveFilters, useFilters } from '../../state/discovery/filters';
import { useRecipeResults } from '../../state/discovery/use-recipe-results';
import { useRecipeSearch } from '../../state/discovery/use-recipe-search';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme';
import { FilterSheet } from './filter-sheet';
import { SearchResults } from './search-results';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { results, dietConflicts } = useRecipeResults(useRecipeSearch(query));
  const filters = useFilters();
  const filterCount = useActiveFilters().length;

  function clearQuery() {
    setQuery('');
  }

  function openFilterSheet() {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  return (
    <Screen
      title="Search"
      headerActions={
        <Button
          icon={SlidersHorizontal}
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          onPress={openFilterSheet}
          style={styles.filterButton}
        />
      }
    >
      <View style={styles.field}>
        <SearchField
          label="Search recipes"
          placeholder="Dish or ingredient"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ActiveFilterChips />
      <Deferred>
        <SearchResults
          query={query}
          filters={filters}
          recipes={results}
          dietConflicts={dietConflicts}
          onClearQuery={clearQuery}
        />
      </Deferred>
      {isFilterSheetOpen && (
        <FilterSheet resultCount={results.length} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterButton: { marginRight: SPACING.sm },
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
