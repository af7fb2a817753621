import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import type { Recipe } from '../../src/domain/catalog/recipe';

type PictureFields = Pick<Recipe, 'photoUrl' | 'thumbnailUrl' | 'placeholderUri'>;
type Picture = { fields: PictureFields; contentsByUrl: Map<string, Buffer> };
type Size = { width: number; height: number };

const PHOTO_EXTENSION_PATTERN = /^\.(jpe?g|png|webp)$/i;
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

/** True for an illustration, which would only lose quality if encoded again. */
async function isPublishable(image: Buffer): Promise<boolean> {
  const { format, width, height, exif, xmp } = await sharp(image).metadata();
  const { photo } = ENCODING;
  const hasPhotoSize = width === photo.width && height === photo.height;
  return format === 'webp' && hasPhotoSize && image.length < photo.maxBytes && !exif && !xmp;
}

async function encodePhoto(image: Buffer): Promise<Buffer> {
  if (await isPublishable(image)) return image;
  for (const quality of ENCODING.photo.qualities) {
    const photo = await encodeWebp(image, ENCODING.photo, quality);
    if (photo.length < ENCODING.photo.maxBytes) return photo;
  }
  throw new Error(`exceeds ${ENCODING.photo.maxBytes} bytes at the lowest quality`);
}

/** Returns the photo beside the recipe, or else its illustration, or else null. */
export function findPicturePath(recipePath: string, cookbookDirectory: string): string | null {
  const { dir: recipeDirectory, name: slug } = path.parse(recipePath);
  const photoName = fs.readdirSync(recipeDirectory).find((fileName) => {
    const { name, ext } = path.parse(fileName);
    return name === slug && PHOTO_EXTENSION_PATTERN.test(ext);
  });
  if (photoName) return path.join(recipeDirectory, photoName);
  const illustrationPath = path.join(cookbookDirectory, 'pictures', `${slug}.webp`);
  return fs.existsSync(illustrationPath) ? illustrationPath : null;
}

/** Encodes the picture at `sourcePath`, reusing the files that `catalogDirectory` already has. */
export async function buildPicture(sourcePath: string, catalogDirectory: string): Promise<Picture> {
  const image = fs.readFileSync(sourcePath);
  const hash = createHash('sha256').update(JSON.stringify(ENCODING)).update(image).digest('hex');
  const baseUrl = `pictures/${path.parse(sourcePath).name}.${hash.slice(0, HASH_LENGTH)}`;
  const photoUrl = `${baseUrl}.webp`;
  const thumbnailUrl = `${baseUrl}.thumb.webp`;

  function readBuiltFile(url: string): Buffer | null {
    const filePath = path.join(catalogDirectory, url);
    return fs.existsSync(filePath) ? fs.readFileSync(filePath) : null;
  }

  const photo = readBuiltFile(photoUrl) ?? (await encodePhoto(image));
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
