import fs from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 4;
const PICTURES_PER_SHEET = 12;
const TILE = { width: 480, height: 360 };
const LABEL_HEIGHT = 28;
const GAP = 4;

function createLabel(text: string): Buffer {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE.width}" height="${LABEL_HEIGHT}">` +
      `<text x="4" y="19" font-family="sans-serif" font-size="18">${escapedText}</text></svg>`,
  );
}

async function createTile(picturePath: string, index: number): Promise<OverlayOptions[]> {
  const left = (index % COLUMN_COUNT) * (TILE.width + GAP);
  const top = Math.floor(index / COLUMN_COUNT) * (TILE.height + LABEL_HEIGHT);
  const picture = await sharp(fs.readFileSync(picturePath)).resize(TILE).png().toBuffer();
  return [
    { input: picture, left, top },
    { input: createLabel(path.parse(picturePath).name), left, top: top + TILE.height },
  ];
}

/** Writes `sheet.png`, `sheet-2.png` and so on, and returns their paths. */
export async function writeContactSheets(
  picturePaths: readonly string[],
  firstSheetPath: string,
): Promise<string[]> {
  const { dir, name, ext } = path.parse(firstSheetPath);
  fs.mkdirSync(path.resolve(dir), { recursive: true });
  const sheetPaths: string[] = [];
  for (let start = 0; start < picturePaths.length; start += PICTURES_PER_SHEET) {
    const tiles = await Promise.all(
      picturePaths.slice(start, start + PICTURES_PER_SHEET).map(createTile),
    );
    const width = Math.min(COLUMN_COUNT, tiles.length) * (TILE.width + GAP) - GAP;
    const height = Math.ceil(tiles.length / COLUMN_COUNT) * (TILE.height + LABEL_HEIGHT);
    const sheetPath =
      start === 0 ? firstSheetPath : path.join(dir, `${name}-${sheetPaths.length + 1}${ext}`);
    await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .composite(tiles.flat())
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
