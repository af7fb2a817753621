import path from 'node:path';
import * as v from 'valibot';

import { findPhotoPath, getIllustrationPath } from '../pictures/files/picture-paths';

/** `description` is the raw value of the front matter's `picture` key. */
export type PictureSource =
  | { type: 'photo'; filePath: string }
  | { type: 'illustration'; filePath: string; description: unknown };

const pictureKeySchema = v.object({ picture: v.unknown() });

/** Returns the photo beside the recipe, or else its illustration, whose file may not exist. */
export function resolvePictureSource(
  recipePath: string,
  frontMatter: unknown,
  cookbookDirectory: string,
): PictureSource {
  const photoPath = findPhotoPath(recipePath);
  if (photoPath) return { type: 'photo', filePath: photoPath };
  return {
    type: 'illustration',
    filePath: getIllustrationPath(cookbookDirectory, path.parse(recipePath).name),
    description: v.is(pictureKeySchema, frontMatter) ? frontMatter.picture : undefined,
  };
}
