import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { getPublicFileUrl } from '../files/urls.js';
import { renderNewsPage } from './page.js';
import { findPublishedNewsPost, listPublishedNewsPosts } from './queries.js';

export function createNewsRouter(context) {
  const router = Router();

  function serializePost({ id, title, summary, body, coverFileId, publishedAt }) {
    return {
      id,
      title,
      summary,
      body,
      coverUrl: getPublicFileUrl(context, coverFileId),
      pageUrl: `${context.config.publicBaseUrl}/news/${id}/page`,
      publishedAt,
    };
  }

  async function getPost(id) {
    return serializePost(
      requireRecord(await findPublishedNewsPost(context, id), `news post ${id}`),
    );
  }

  router.get('/news', async (request, response) => {
    const page = await listPublishedNewsPosts(context, request.query);
    response.json({ ...page, items: page.items.map(serializePost) });
  });

  router.get('/news/:id', async (request, response) => {
    response.json(await getPost(request.params.id));
  });

  router.get('/news/:id/page', async (request, response) => {
    const post = await getPost(request.params.id);
    response.send(renderNewsPage(post, { appUrl: `respruce://news/${post.id}` }));
  });

  return router;
}
