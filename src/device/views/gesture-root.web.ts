/** A browser's gestures need no root view, which keeps their library out of the start-up bundle. */
export { View as GestureRoot } from 'react-native';
