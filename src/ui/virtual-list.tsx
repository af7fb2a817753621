import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useDeferredValue } from 'react';

import { ListCell } from '../device/views/list-cell';

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList's default on a phone. Its default in a browser is twice this. */
const DRAW_DISTANCE = 250;

/** By default FlashList mounts two rows at a time, and lays out after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

/** A FlashList with the settings that every list in the app shares. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  // The first render has only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
