import { Router } from 'express';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { serializeUser } from '../accounts/serializeUser.js';
import { createDownloadLink } from '../downloads/service.js';
import { parseImageBody } from '../files/images.js';
import { findBadgeHolder } from './codes.js';
import { loadPassSigner } from './passSigner.js';
import { deleteBadgePhoto, getBadgePhotoUrl, setBadgePhoto } from './photos.js';
import { renderWalletPass } from './walletPass.js';

const PHOTO_LIMIT = { name: 'badge_photos_per_user', maxCount: 20, windowSeconds: 3600 };
const PASS_LIMIT = { name: 'wallet_passes_per_user', maxCount: 20, windowSeconds: 3600 };

async function serializeScan(context, holder) {
  if (!holder) return { isValid: false };
  const { displayName, role, createdAt } = holder;
  const photoUrl = await getBadgePhotoUrl(context, holder);
  return { isValid: true, holder: { displayName, role, photoUrl, createdAt } };
}

export function createBadgeRouter(context) {
  const router = Router();
  const passSigner = loadPassSigner(context.config.walletPass);

  router.put('/me/photo', parseImageBody, async ({ user, body }, response) => {
    await consumeRateLimit(context, PHOTO_LIMIT, user.id);
    response.json(await serializeUser(context, await setBadgePhoto(context, user.id, body)));
  });

  router.delete('/me/photo', async ({ user }, response) => {
    response.json(await serializeUser(context, await deleteBadgePhoto(context, user.id)));
  });

  router.post('/me/wallet-pass-link', async ({ user }, response) => {
    await consumeRateLimit(context, PASS_LIMIT, user.id);
    const file = await renderWalletPass(context, passSigner, user);
    response.status(201).json(await createDownloadLink(context, file, user.id));
  });

  router.post('/badge-scans', async ({ body }, response) => {
    response.json(await serializeScan(context, await findBadgeHolder(context, body.code)));
  });

  return router;
}
