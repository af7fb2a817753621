import type { ViewProps } from 'react-native';

/** A phone needs none, because its navigators move the focus and hide covered screens. */
export function useScreenRootProps(_title: string): ViewProps {
  return {};
}
