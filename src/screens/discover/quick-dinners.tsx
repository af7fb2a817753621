import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { sortRecipes } from '../../domain/discovery/sort-recipes';
import { useEligibleRecipes } from '../../state/discovery/use-eligible-recipes';
import { Column, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { RecipeTile } from './recipe-tile';

const TILE_COUNT = 3;

export function QuickDinners() {
  const { eligibleRecipes } = useEligibleRecipes();
  const recipes = useMemo(() => {
    const mainCourses = eligibleRecipes.filter(({ course }) => course === 'main');
    return sortRecipes(mainCourses, 'time').slice(0, TILE_COUNT);
  }, [eligibleRecipes]);
  if (recipes.length < TILE_COUNT) return null;

  return (
    <Column gap="md">
      <Heading>Quickest dinners</Heading>
      <Row gap="md" style={styles.tiles}>
        {recipes.map((recipe) => (
          <RecipeTile key={recipe.id} recipe={recipe} style={styles.tile} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' }, tile: { flexBasis: 0 } });
