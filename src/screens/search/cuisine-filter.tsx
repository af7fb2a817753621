import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCuisines } from '../../domain/discovery/filters';
import { formatTitleCase } from '../../domain/text/format-text';
import { useCatalog } from '../../state/catalog/selectors';
import { Button } from '../../ui/button';
import { CheckboxChips } from '../../ui/chip-group';

const COLLAPSED_CUISINE_COUNT = 6;

type CuisineFilterProps = { values: string[]; onChange(values: string[]): void };

/** Shows the most common cuisines, and all of them alphabetically on request. */
export function CuisineFilter({ values, onChange }: CuisineFilterProps) {
  const { recipes } = useCatalog();
  const cuisines = useMemo(() => getCuisines(recipes), [recipes]);
  const commonCuisines = cuisines.slice(0, COLLAPSED_CUISINE_COUNT);
  const [isExpanded, setIsExpanded] = useState(
    values.some((value) => !commonCuisines.includes(value)),
  );
  const displayedCuisines = isExpanded ? [...cuisines].sort() : commonCuisines;

  return (
    <View>
      <CheckboxChips
        label="Cuisine"
        options={displayedCuisines.map((value) => ({ value, label: formatTitleCase(value) }))}
        values={values}
        onChange={onChange}
      />
      {displayedCuisines.length < cuisines.length && (
        <Button
          variant="link"
          icon={ChevronDown}
          label={`All ${cuisines.length} cuisines`}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ expandButton: { alignSelf: 'flex-start' } });
