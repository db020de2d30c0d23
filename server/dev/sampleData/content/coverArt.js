import { createRequire } from 'node:module';
import { formatIssueMonth } from '@respruce/rules';
import sharp from 'sharp';
import { LANDSCAPE_SCENES } from './landscapeScenes.js';
import { OBJECT_SCENES } from './objectScenes.js';
import { COLORS, drawGroup, drawLine, drawRect, drawSpruce } from './shapes.js';

const require = createRequire(import.meta.url);
const SCENES = { ...LANDSCAPE_SCENES, ...OBJECT_SCENES };
const JPEG_OPTIONS = { quality: 82, chromaSubsampling: '4:4:4' };

function resolveFont(weight) {
  return require.resolve(
    `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`,
  );
}

export const FONT_PATHS = { body: resolveFont('500Medium'), display: resolveFont('800ExtraBold') };

function loadSvg(width, height, background, shapes) {
  const content = drawRect(0, 0, width, height, background) + shapes.join('');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );
}

function buildTextLayer(text, { size, color, left, top }) {
  const options = {
    text: `<span foreground="${color}">${text}</span>`,
    font: `Plus Jakarta Sans Ultra-Bold ${size}`,
    fontfile: FONT_PATHS.display,
    width: 730,
    rgba: true,
  };
  return { input: { text: options }, left, top };
}

/** Returns a 16:9 JPEG. */
export function renderScene(sceneName) {
  const { background, shapes } = SCENES[sceneName];
  return loadSvg(960, 540, background, shapes).jpeg(JPEG_OPTIONS).toBuffer();
}

/** Returns a JPEG in the proportions of a US Letter page. */
export function renderNewsletterCover(issue) {
  const { background, shapes, isDark } = SCENES[issue.scene];
  const color = isDark ? COLORS.cream : COLORS.deepSpruce;
  const month = formatIssueMonth(issue).toUpperCase();
  return loadSvg(850, 1100, background, [
    drawGroup({ x: -151, y: 452, scale: 1.2 }, ...shapes),
    drawSpruce(92, 140, 84, color),
    drawLine('M60 176h730', color, 4),
  ])
    .composite([
      buildTextLayer('The Second Life', { size: 76, color, left: 148, top: 72 }),
      buildTextLayer(month, { size: 30, color, left: 60, top: 204 }),
      buildTextLayer(issue.title, {
        size: 92,
        color: isDark ? COLORS.paper : COLORS.ink,
        left: 60,
        top: 280,
      }),
    ])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
