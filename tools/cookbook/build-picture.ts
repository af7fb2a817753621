import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import type { Recipe } from '../../src/domain/catalog/recipe';
import type { PictureSource } from './picture-source';

type PictureFields = Pick<Recipe, 'photoUrl' | 'thumbnailUrl' | 'placeholderUri'>;
type Picture = { fields: PictureFields; contentsByUrl: Map<string, Buffer> };
type Size = { width: number; height: number };

const HASH_LENGTH = 8;

/** Included in each file name's hash, so that changing a value invalidates the built pictures. */
const ENCODING = {
  photo: { width: 960, height: 720, maxBytes: 70_000, qualities: [80, 65, 50, 35, 20, 5] },
  thumbnail: { width: 400, height: 300, quality: 65 },
  placeholder: { width: 12, height: 9, quality: 40 },
};

function encodeWebp(image: Buffer, { width, height }: Size, quality: number): Promise<Buffer> {
  // sharp omits all metadata, including GPS coordinates, from its output.
  return sharp(image).autoOrient().resize(width, height).webp({ quality }).toBuffer();
}

async function encodePhoto(image: Buffer): Promise<Buffer> {
  for (const quality of ENCODING.photo.qualities) {
    const photo = await encodeWebp(image, ENCODING.photo, quality);
    if (photo.length < ENCODING.photo.maxBytes) return photo;
  }
  throw new Error(`exceeds ${ENCODING.photo.maxBytes} bytes at the lowest quality`);
}

/** Encodes `source`, reusing the files that `catalogDirectory` already has. */
export async function buildPicture(source: PictureSource, catalogDirectory: string): Promise<Picture> {
  const image = fs.readFileSync(source.filePath);
  const hash = createHash('sha256').update(JSON.stringify(ENCODING)).update(image).digest('hex');
  const baseUrl = `pictures/${path.parse(source.filePath).name}.${hash.slice(0, HASH_LENGTH)}`;
  const photoUrl = `${baseUrl}.webp`;
  const thumbnailUrl = `${baseUrl}.thumb.webp`;

  function readBuiltFile(url: string): Buffer | null {
    const filePath = path.join(catalogDirectory, url);
    return fs.existsSync(filePath) ? fs.readFileSync(filePath) : null;
  }

  // An illustration already has the final size and format, and would lose quality if encoded again.
const photo = source.type === 'illustration' ? image : (readBuiltFile(photoUrl) ?? (await encodePhoto(image)));
  const thumbnail =
    readBuiltFile(thumbnailUrl) ??
    (await encodeWebp(image, ENCODING.thumbnail, ENCODING.thumbnail.quality));
  const placeholder = await encodeWebp(thumbnail, ENCODING.placeholder, ENCODING.placeholder.quality);
  const placeholderUri = `data:image/webp;base64,${placeholder.toString('base64')}`;
  return {
    fields: { photoUrl, thumbnailUrl, placeholderUri },
    contentsByUrl: new Map([
      [photoUrl, photo],
      [thumbnailUrl, thumbnail],
    ]),
  };
}
