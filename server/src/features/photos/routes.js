import { Router } from 'express';
import { getOwnerKey } from '../../http/ownership.js';
import { requireRecord } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { parseImageBody } from '../files/images.js';
import { findPhotoFile } from './queries.js';
import { uploadPhoto } from './service.js';

const IP_ADDRESS_LIMIT = { name: 'photos_per_ip', maxCount: 1200, windowSeconds: 3600 };
const OWNER_LIMIT = { name: 'photos_per_owner', maxCount: 60, windowSeconds: 3600 };

export function createPhotoRouter(context) {
  const router = Router();

  async function limitUploads({ ip, owner }, _response, next) {
    await consumeRateLimit(context, IP_ADDRESS_LIMIT, ip);
    await consumeRateLimit(context, OWNER_LIMIT, getOwnerKey(owner));
    next();
  }

  router.put('/photos/:id', limitUploads, parseImageBody, async (request, response) => {
    const upload = { id: request.params.id, bytes: request.body ?? Buffer.alloc(0) };
    const { photo, isNew } = await uploadPhoto(context, request.owner, upload);
    response.status(isNew ? 201 : 200).json({ id: photo.id });
  });

  router.get('/photos/:id', async ({ owner, user, params: { id } }, response) => {
    const isActiveStaff = user?.role === 'staff' && user.accountStatus === 'active';
    const file = await findPhotoFile(context, id, isActiveStaff ? null : owner);
    const { contentType, content } = requireRecord(file, `photo ${id}`);
    response.type(contentType).send(content);
  });

  return router;
}
