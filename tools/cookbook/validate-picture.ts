import fs from 'node:fs';

import { computeCacheKey } from '../pictures/files/cache-key';
import { hasCacheKey } from '../pictures/files/picture-file';
import type { RecipeFile } from './load-recipes';

export async function findPictureErrors({ slug, picture }: RecipeFile): Promise<string[]> {
  if (picture.type === 'photo') return [];
  const command = `"npm run pictures -- ${slug}"`;
  if (!fs.existsSync(picture.filePath)) return [`no picture; add a photo or run ${command}`];
  const isCurrent = await hasCacheKey(picture.filePath, computeCacheKey(picture.description));
  return isCurrent ? [] : [`the illustration is out of date with its description; run ${command}`];
}
