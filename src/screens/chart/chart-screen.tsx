import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartFoodSheet } from '../../containers/chart/chart-food-sheet';
import { Screen, SCREEN_PADDING } from '../../containers/screen';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useChart } from '../../state/catalog/selectors';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme';
import { ChartList } from './chart-list';

export function ChartScreen() {
  const navigation = useAppNavigation();
  const chart = useChart();
  const selectedFoodId = useRouteParams<'Chart'>()?.foodId;
  const selectedFood = chart.find((food) => food.id === selectedFoodId);
  const [query, setQuery] = useState('');

  function selectFood(foodId: string | undefined) {
    navigation.setParams({ foodId });
  }

  return (
    <Screen title="Cook chart" hasBackButton>
      <View style={styles.searchField}>
        <SearchField
          label="Search foods"
          placeholder="Fries, salmon…"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ChartList query={query} onOpenFood={(food) => selectFood(food.id)} />
      {selectedFood && <ChartFoodSheet food={selectedFood} onClose={() => selectFood(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
