import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { getPublicFileUrl } from '../files/urls.js';
import { findVideo, listVideos } from './queries.js';

export function createVideoRouter(context) {
  const router = Router();

  function serializeVideo({ id, videoId, title, description, coverFileId, publishedAt }) {
    const thumbnail =
      getPublicFileUrl(context, coverFileId) ?? `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`;
    return { id, videoId, title, description, thumbnail, publishedAt };
  }

  router.get('/videos', async (request, response) => {
    const page = await listVideos(context, request.query);
    response.json({ ...page, items: page.items.map(serializeVideo) });
  });

  router.get('/videos/:id', async (request, response) => {
    const { id } = request.params;
    response.json(serializeVideo(requireRecord(await findVideo(context, id), `video ${id}`)));
  });

  return router;
}
