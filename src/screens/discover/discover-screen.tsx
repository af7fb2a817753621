import Heart from 'lucide-react-native/icons/heart';
import Settings from 'lucide-react-native/icons/settings';
import { lazy, useDeferredValue, useMemo, useState } from 'react';

import { ActiveFilterChips } from '../../containers/discovery/active-filter-chips';
import { ChipScrollRow } from '../../containers/discovery/chip-scroll-row';
import { Screen } from '../../containers/screen';
import {
  type Collection,
  COLLECTION_LABELS,
  getCollections,
} from '../../domain/discovery/collections';
import { useAppNavigation } from '../../navigation/routes';
import { useCatalog } from '../../state/catalog/selectors';
import { useDeck } from '../../state/discovery/use-deck';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { usePreload } from '../../ui/use-preload';
import { ForYou } from './for-you';

/** Loaded lazily to keep FlashList out of the start-up bundle. */
async function loadCollectionGrid() {
  return { default: (await import('../../navigation/lazy-bundle')).CollectionGrid };
}

export function DiscoverScreen() {
  const navigation = useAppNavigation();
  const { recipes } = useCatalog();
  const collections = useMemo(() => getCollections(recipes), [recipes]);
  const [selectedCollection, setSelectedCollection] = useState<Collection>('for-you');
  // The chip responds at once, and the previous content stays until the grid is ready.
  const displayedCollection = useDeferredValue(selectedCollection);
  // Held here so that the cards keep their order while the user browses a category.
  const deck = useDeck();
  // React.lazy caches a rejection, so each mount gets its own and "Try again" loads again.
  const [CollectionGrid] = useState(() => lazy(loadCollectionGrid));

  usePreload(loadCollectionGrid);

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
