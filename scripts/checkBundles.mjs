// Checks the output of `npm run export -- --source-maps` and prints each platform's size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e|server\/(?!rules\/).*?)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/app/App.jsx')) {
    throw new Error(`${platform} source map must list /app/App.jsx; its path format has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, no development code`,
  );
}
