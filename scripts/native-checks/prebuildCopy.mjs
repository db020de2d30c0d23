import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'config',
  'index.js',
  'modules',
  'package.json',
  'targets',
  'widgets',
];

/**
 * Runs `expo prebuild` on a temporary copy, because it replaces ios/ and android/ and can rewrite
 * package.json. Returns the copy's directory, which is deleted when the process exits.
 */
export function prebuildCopy(platform) {
  const projectDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'respruce-prebuild-')));
  // rmSync removes the node_modules link without following it.
  process.on('exit', () => rmSync(projectDirectory, { recursive: true }));

  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );
  return projectDirectory;
}
