import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createPantryIndex, type PantryIndex } from '../../domain/pantry/pantry-index';
import { useCatalog } from '../catalog/selectors';
import { useApp } from '../use-app';

export function usePantryIngredientIds(): string[] {
  const { items } = useStore(useApp().stores.pantry);
  return useMemo(() => items.map((item) => item.ingredientId), [items]);
}

export function usePantryIndex(): PantryIndex {
  const ingredientIds = usePantryIngredientIds();
  const { ingredientsById } = useCatalog();
  return useMemo(
    () => createPantryIndex(ingredientIds, ingredientsById),
    [ingredientIds, ingredientsById],
  );
}
