// Renders every PNG in assets/ from its SVG source.
//
// An icon's source has the view box 0 0 100 100, and its background extends 30 units past each
// edge, because an Android launcher shows only the middle two thirds of an adaptive icon.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const SOURCE_VIEW_BOX = '0 0 100 100';
const ADAPTIVE_VIEW_BOX = '-30 -30 160 160';

const IMAGE_SIZES = {
  'adaptive-icon': 432,
  'monochrome-icon': 432,
  'notification-icon': 96,
  'splash-light': 640,
  'splash-dark': 640,
};

async function renderImage(sourcePath, outputPath, { size, viewBox = SOURCE_VIEW_BOX, isOpaque }) {
  const source = await readFile(path.join(ASSET_DIRECTORY, sourcePath), 'utf8');
  const sizedSource = source.replace(
    `viewBox="${SOURCE_VIEW_BOX}"`,
    `viewBox="${viewBox}" width="${size}" height="${size}"`,
  );
  const image = sharp(Buffer.from(sizedSource));
  if (isOpaque) image.removeAlpha();
  if (outputPath.endsWith('.webp')) image.webp({ quality: 88, smartSubsample: true });
  else image.png({ compressionLevel: 9, adaptiveFiltering: true });

  const outputFile = path.join(ASSET_DIRECTORY, outputPath);
  await mkdir(path.dirname(outputFile), { recursive: true });
  await image.toFile(outputFile);
}

async function renderAppIcon({ fileName }, isDefault) {
  const sourcePath = `icons/source/${fileName}.svg`;
  await renderImage(sourcePath, `icons/thumbnails/${fileName}.webp`, { size: 216, isOpaque: true });
  // The App Store refuses an icon that has an alpha channel.
  const iosPath = isDefault ? 'images/icon.png' : `icons/ios/${fileName}.png`;
  await renderImage(sourcePath, iosPath, { size: 1024, isOpaque: true });
  if (isDefault) return;
  await renderImage(sourcePath, `icons/android/${fileName}.png`, {
    size: 432,
    viewBox: ADAPTIVE_VIEW_BOX,
    isOpaque: true,
  });
}

const appIcons = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'config/appIcons.json')));
for (const [index, appIcon] of appIcons.entries()) await renderAppIcon(appIcon, index === 0);
for (const [name, size] of Object.entries(IMAGE_SIZES)) {
  await renderImage(`images/source/${name}.svg`, `images/${name}.png`, { size });
}
