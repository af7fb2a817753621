import fs from 'node:fs';
import sharp from 'sharp';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from '../engine/canvas';
import type { RgbImage } from '../render-picture';

const MAXIMUM_BYTES = 70_000;
const WEBP_QUALITIES = [77, 66, 55, 44, 32, 20];

/** The cache key is stored in the picture itself, so there is no shared index file to conflict on. */
function formatXmp(cacheKey: string): string {
  return (
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    `<rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:identifier="${cacheKey}"/>` +
    '</rdf:RDF></x:xmpmeta>'
  );
}

export async function hasCacheKey(picturePath: string, cacheKey: string): Promise<boolean> {
  if (!fs.existsSync(picturePath)) return false;
  const { xmpAsString = '' } = await sharp(fs.readFileSync(picturePath)).metadata();
  return xmpAsString.includes(cacheKey);
}

/** Downscales `image` and encodes it at the highest quality that fits the size limit. */
export async function encodePicture(
  { data, width, height }: RgbImage,
  cacheKey: string,
): Promise<Buffer> {
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(PICTURE_WIDTH, PICTURE_HEIGHT, { kernel: 'mitchell' })
    .toBuffer();
  for (const quality of WEBP_QUALITIES) {
    const webp = await sharp(pixels, {
      raw: { width: PICTURE_WIDTH, height: PICTURE_HEIGHT, channels: 3 },
    })
      .withXmp(formatXmp(cacheKey))
      .webp({ quality })
      .toBuffer();
    if (webp.length < MAXIMUM_BYTES) return webp;
  }
  throw new RangeError(`The picture exceeds ${MAXIMUM_BYTES} bytes at every WebP quality`);
}
