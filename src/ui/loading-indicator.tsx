import { ActivityIndicator } from 'react-native';

import { LAYOUT_STYLES } from './layout';
import { useColors } from './theme';

export function LoadingIndicator() {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().accent} style={LAYOUT_STYLES.fill} />
  );
}
