import { StyleSheet, View } from 'react-native';

import { useLazyBundle } from '../../navigation/lazy-loading';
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

/** The animation and gesture libraries are a third of the code, so the first card precedes them. */
export function DeckCard(props: CardProps) {
  const Card = useLazyBundle()?.SwipeCard ?? StaticCard;
  return <Card {...props} />;
}
