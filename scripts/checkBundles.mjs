// Exports both phone bundles, checks that they hold no development code, and prints their sizes.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const ANDROID_MAX_BYTES = 8_800_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev\/|tests\/|e2e\/|server\/(?!rules\/))/;

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

/** Returns `[platform, { bundle, assets }]` for iOS and Android. */
function exportBundles(flags = '') {
  execSync(`expo export --platform ios --platform android ${flags}`);
  return Object.entries(readJson('metadata.json').fileMetadata);
}

function assertNoDevelopmentCode(platform, { bundle }) {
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
}

function countBytes({ bundle, assets }) {
  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  return filePaths.reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
}

for (const [platform, files] of exportBundles('--source-maps')) {
  assertNoDevelopmentCode(platform, files);
  console.log(`${platform}: no development code`);
}

// Without source maps, Hermes keeps its debug information in the bytecode, which is then larger.
for (const [platform, files] of exportBundles()) {
  const byteCount = countBytes(files);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  if (platform === 'android' && byteCount > ANDROID_MAX_BYTES) {
    throw new Error(
      `the Android export must be at most ${ANDROID_MAX_BYTES} bytes; it is ${byteCount}`,
    );
  }
}
