import type { ReactNode } from 'react';

import type { SwipeAction } from '../../domain/discovery/deck-history';

/** How far the next card shows below the top card. */
export const NEXT_CARD_OFFSET = 10;

export type CardPosition = 'next' | 'top' | SwipeAction;

export type CardProps = {
  position: CardPosition;
  onSwipe(action: SwipeAction): void;
  onPress(): void;
  children: ReactNode;
};
