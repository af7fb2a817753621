/** A phone downloads no code, so its cards have their gesture from the first frame. */
export { SwipeCard as DeckCard } from './swipe-card';
