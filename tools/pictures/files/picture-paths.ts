import fs from 'node:fs';
import path from 'node:path';

const PHOTO_EXTENSION_PATTERN = /^\.(jpe?g|png|webp)$/i;

/** Returns the path of the photo beside the recipe, or null if there is none. */
export function findPhotoPath(recipePath: string): string | null {
  const { dir: recipeDirectory, name: slug } = path.parse(recipePath);
  const photoName = fs.readdirSync(recipeDirectory).find((fileName) => {
    const { name, ext } = path.parse(fileName);
    return name === slug && PHOTO_EXTENSION_PATTERN.test(ext);
  });
  return photoName ? path.join(recipeDirectory, photoName) : null;
}

export function getIllustrationPath(cookbookDirectory: string, slug: string): string {
  return path.join(cookbookDirectory, 'pictures', `${slug}.webp`);
}
