import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { drawIcon, drawSilhouette } from './artwork';

/** Fits the fryer in the central 66 of an adaptive icon's 108 dp, which no launcher crops. */
const ADAPTIVE_SCALE = 0.66;

const SQUARE_ICON = drawIcon({ scale: 1, backgroundRadius: 0 });
const ROUNDED_ICON = drawIcon({ scale: 1.1, backgroundRadius: 225 });
const STATUS_BAR_ICON = drawSilhouette(1.38);

const ICON_FILES: [filePath: string, sizePx: number, svg: string][] = [
  ['assets/icons/icon.png', 1024, SQUARE_ICON],
  ['assets/icons/adaptive-foreground.png', 1024, drawIcon({ scale: ADAPTIVE_SCALE })],
  ['assets/icons/adaptive-monochrome.png', 1024, drawSilhouette(ADAPTIVE_SCALE)],
  ['assets/icons/splash.png', 1024, drawIcon({ scale: 0.92, backgroundRadius: 500 })],
  ['assets/icons/notification.png', 96, STATUS_BAR_ICON],
  ['public/icons/favicon.png', 48, ROUNDED_ICON],
  ['public/icons/icon-192.png', 192, ROUNDED_ICON],
  ['public/icons/icon-512.png', 512, ROUNDED_ICON],
  ['public/icons/maskable-512.png', 512, drawIcon({ scale: 0.86, backgroundRadius: 0 })],
  ['public/icons/apple-touch-icon.png', 180, SQUARE_ICON],
  ['public/icons/notification-badge.png', 96, STATUS_BAR_ICON],
];

async function writeIcons(): Promise<void> {
  for (const [filePath, sizePx, svg] of ICON_FILES) {
    const outputPath = path.resolve(__dirname, '../..', filePath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    await sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(`Wrote ${filePath}`);
  }
}

void writeIcons();
