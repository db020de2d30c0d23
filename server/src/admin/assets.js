import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const { resolve: resolveModule } = createRequire(import.meta.url);

const PACKAGE_ASSET_OPTIONS = { maxAge: '1d' };

export function createAssetRouter() {
  const tablerDirectory = dirname(resolveModule('@tabler/core/dist/css/tabler.min.css'));
  const fontDirectory = dirname(resolveModule('@fontsource-variable/plus-jakarta-sans'));
  return Router()
    .use('/tabler', express.static(tablerDirectory, PACKAGE_ASSET_OPTIONS))
    .use('/font', express.static(fontDirectory, PACKAGE_ASSET_OPTIONS))
    .use('/brand', express.static(fileURLToPath(new URL('../../assets', import.meta.url))))
    .use(express.static(fileURLToPath(new URL('./assets', import.meta.url))));
}
