import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useDeferredValue, useLayoutEffect, useState } from 'react';

import { ListCell } from '../device/views/list-cell';

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList's default on a phone. Its default in a browser is twice this. */
const DRAW_DISTANCE = 250;

const SHARED_PROPS = {
  CellRendererComponent: ListCell,
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
  // By default FlashList mounts two rows at a time, and lays out after each pair.
  overrideProps: { initialDrawBatchSize: 20 },
} as const;

/** Follows `value` in a synchronous render, even if `value` changed in an interruptible one. */
function useCommittedValue<Value extends object | number>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the purpose.
  useLayoutEffect(() => setCommittedValue(value), [value]);
  return committedValue;
}

/** A FlashList with the settings that every list in the app shares. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  // FlashList drops the layouts of removed rows while it renders. It throws if one of those rows
  // reports its size before that render is committed.
  const listProps = useCommittedValue(props);
  // The first render has only the visible rows.
  const drawDistance = useCommittedValue(useDeferredValue(DRAW_DISTANCE, 0));

  return <FlashList {...SHARED_PROPS} drawDistance={drawDistance} {...listProps} />;
}
