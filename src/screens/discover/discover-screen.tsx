import Heart from '@lucide/icons/icons/heart';
import Settings from '@lucide/icons/icons/settings';
import { useDeferredValue, useMemo, useState } from 'react';

import { ActiveFilterChips } from '../../containers/discovery/active-filter-chips';
import { ChipScrollRow } from '../../containers/discovery/chip-scroll-row';
import { Screen } from '../../containers/screen';
import {
  type Collection,
  COLLECTION_LABELS,
  getCollections,
} from '../../domain/discovery/collections';
import { createLazyComponent } from '../../navigation/lazy-loading';
import { useAppNavigation } from '../../navigation/routes';
import { useCatalog } from '../../state/catalog/selectors';
import { useDeck } from '../../state/discovery/use-deck';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ForYou } from './for-you';

const CollectionGrid = createLazyComponent((bundle) => bundle.CollectionGrid);

export function DiscoverScreen() {
  const navigation = useAppNavigation();
  const { recipes } = useCatalog();
  const collections = useMemo(() => getCollections(recipes), [recipes]);
  const [selectedCollection, setSelectedCollection] = useState<Collection>('for-you');
  // The chip responds at once, and the previous content stays until the grid is ready.
  const displayedCollection = useDeferredValue(selectedCollection);
  // Held here so that the cards keep their order while the user browses a category.
  const deck = useDeck();

  return (
    <Screen
      title="What’s cooking?"
      width="wide"
      headerActions={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ChipScrollRow role="radiogroup" label="Category">
        {collections.map((collection) => (
          <Chip
            key={collection}
            role="radio"
            label={COLLECTION_LABELS[collection]}
            icon={collection === 'favorites' ? Heart : undefined}
            isSelected={collection === selectedCollection}
            onPress={() => setSelectedCollection(collection)}
          />
        ))}
      </ChipScrollRow>
      <ActiveFilterChips />
      {displayedCollection === 'for-you' ? (
        <ForYou deck={deck} />
      ) : (
        <CollectionGrid key={displayedCollection} collection={displayedCollection} />
      )}
    </Screen>
  );
}
