import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const pathsByName = new Map();

/** Returns the 24×24 SVG path data of a Material Design icon. Throws if `name` is unknown. */
export function getIconPath(name) {
  if (!pathsByName.has(name)) {
    const svg = readFileSync(resolve(`@mdi/svg/svg/${name}.svg`), 'utf8');
    pathsByName.set(name, / d="([^"]+)"/.exec(svg)[1]);
  }
  return pathsByName.get(name);
}
