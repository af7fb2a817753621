import { type CSSProperties, useState } from 'react';

import type { PictureProps } from './picture-props';

const COVER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  backgroundSize: 'cover',
};

/** One element, where expo-image takes three renders and two images for each picture. */
export function Picture({ source, placeholderUri, recyclingKey }: PictureProps) {
  const [failedSource, setFailedSource] = useState<PictureProps['source']>(null);
  const isLoadable = source !== null && typeof source === 'object' && source !== failedSource;
  const uri = isLoadable ? source.uri : placeholderUri;
  if (uri === null) return null;

  const backgroundImage = placeholderUri ? `url(${CSS.escape(placeholderUri)})` : undefined;
  return (
    <img
      key={recyclingKey}
      alt=""
      src={uri}
      decoding="async"
      loading="lazy"
      onError={() => setFailedSource(source)}
      style={{ ...COVER_STYLE, backgroundImage }}
    />
  );
}
