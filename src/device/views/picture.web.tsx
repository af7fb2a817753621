import { type CSSProperties, useEffect, useRef, useState } from 'react';

import type { PictureProps } from './picture-props';

/** Decoding a placeholder costs as much as rendering a row, so a cached picture skips it. */
const PLACEHOLDER_DELAY_MS = 200;

const COVER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function ImageWithPlaceholder({
  uri,
  placeholderUri,
}: {
  uri: string | null;
  placeholderUri: string | null;
}) {
  const imageRef = useRef<HTMLImageElement>(null);
  const [isSlow, setIsSlow] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const showsImage = uri !== null && !hasFailed;
  const showsPlaceholder = placeholderUri !== null && (isSlow || !showsImage);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (imageRef.current?.complete === false) setIsSlow(true);
    }, PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      {showsPlaceholder && <img alt="" src={placeholderUri} style={COVER_STYLE} />}
      {showsImage && (
        <img
          ref={imageRef}
          alt=""
          src={uri}
          onError={() => setHasFailed(true)}
          style={COVER_STYLE}
        />
      )}
    </>
  );
}

/** One render and one image, where expo-image takes three renders and two images. */
export function Picture({ source, placeholderUri }: PictureProps) {
  const uri = typeof source === 'number' ? null : (source?.uri ?? null);
  return <ImageWithPlaceholder key={uri} uri={uri} placeholderUri={placeholderUri} />;
}
