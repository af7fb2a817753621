import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { usePreload } from '../../ui/use-preload';
import { CardButton } from './card-button';
import type { CardProps } from './card-props';

function StaticCard({ position, onPress, children }: CardProps) {
  if (position !== 'top') return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <CardButton onPress={onPress}>{children}</CardButton>
    </View>
  );
}

const cardStore = createStore<{ Card: ComponentType<CardProps> }>(() => ({ Card: StaticCard }));

async function loadSwipeCard(): Promise<void> {
  const { SwipeCard } = await import('../../navigation/lazy-bundle');
  cardStore.setState({ Card: SwipeCard });
}

/** The animation and gesture libraries are a third of the code, so the first card precedes them. */
export function DeckCard(props: CardProps) {
  const { Card } = useStore(cardStore);
  usePreload(loadSwipeCard);
  return <Card {...props} />;
}
