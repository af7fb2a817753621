import fs from 'node:fs';
import path from 'node:path';
import { encodePicture, hasCacheKey } from './files/picture-file';
import { findPhotoPath, getIllustrationPath } from './files/picture-paths';
import { isSelectedBy, listRecipePaths, loadRecipePicture } from './files/recipe-files';
import { renderPicture } from './render-picture';

type UpdateOptions = {
  cookbookDirectory: string;
  /** An empty list selects every recipe. */
  selectors: readonly string[];
  isForced: boolean;
  samplesPerPixel?: number;
  onRendered: (picturePath: string) => void;
};

/** `picturePaths` lists the selected pictures, whether rendered now or already current. */
type UpdateResult = { picturePaths: string[]; errors: string[] };

/** Renders the selected recipes' outdated pictures. An invalid recipe does not stop the others. */
export async function updatePictures(options: UpdateOptions): Promise<UpdateResult> {
  const { cookbookDirectory, selectors, isForced, samplesPerPixel, onRendered } = options;
  const recipePaths = listRecipePaths(path.join(cookbookDirectory, 'recipes'));
  const selectedPaths = recipePaths.filter(
    (recipePath) =>
      selectors.length === 0 || selectors.some((selector) => isSelectedBy(recipePath, selector)),
  );
  const errors = selectors
    .filter((selector) => !recipePaths.some((recipePath) => isSelectedBy(recipePath, selector)))
    .map((selector) => `No recipe matches "${selector}"`);
  const picturePaths: string[] = [];

  for (const recipePath of selectedPaths) {
    if (findPhotoPath(recipePath)) continue;
    const result = loadRecipePicture(recipePath);
    if (result.status === 'invalid') {
      errors.push(...result.errors);
      continue;
    }
    const { slug, description, cacheKey } = result.picture;
    const picturePath = getIllustrationPath(cookbookDirectory, slug);
    picturePaths.push(picturePath);
    if (!isForced && (await hasCacheKey(picturePath, cacheKey))) continue;
    fs.mkdirSync(path.dirname(picturePath), { recursive: true });
    fs.writeFileSync(
      picturePath,
      await encodePicture(renderPicture(description, slug, samplesPerPixel), cacheKey),
    );
    onRendered(picturePath);
  }
  return { picturePaths, errors };
}
