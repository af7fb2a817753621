import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PictureProps } from './picture-props';

/** Covers its parent. */
export function Picture({ source, placeholderUri, recyclingKey }: PictureProps) {
  return (
    <Image
      source={source}
      placeholder={placeholderUri ? { uri: placeholderUri } : null}
      placeholderContentFit="cover"
      recyclingKey={recyclingKey}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
