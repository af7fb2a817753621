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

type ImageProps = Pick<PictureProps, 'placeholderUri' | 'revision'> & { uri: string | null };

function ImageWithPlaceholder({ uri, placeholderUri, revision }: ImageProps) {
  const imageRef = useRef<HTMLImageElement>(null);
  const [isSlow, setIsSlow] = useState(false);
  const [failedRevision, setFailedRevision] = useState<number | null>(null);
  const showsImage = uri !== null && failedRevision !== revision;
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
          onError={() => setFailedRevision(revision)}
          style={COVER_STYLE}
        />
      )}
    </>
  );
}

/** One render and one image, where expo-image takes three renders and two images. */
export function Picture({ source, placeholderUri, revision }: PictureProps) {
  const uri = typeof source === 'number' ? null : (source?.uri ?? null);
  return (
    <ImageWithPlaceholder key={uri} uri={uri} placeholderUri={placeholderUri} revision={revision} />
  );
}
