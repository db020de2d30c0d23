import { reencodeImage } from '../../features/files/images.js';
import { toDataUrl } from '../../features/files/urls.js';
import { renderNewsPage } from '../../features/news/page.js';
import { findNewsPost } from '../../features/news/queries.js';
import { buildFailedForm, parseForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { COVER_PROBLEM_FIELDS, readCoverChange } from './coverFields.js';
import { NEWS_PREVIEW_SCHEMA } from './newsSchemas.js';

const PREVIEW_COVER_MAX_SIDE_PIXELS = 800;
const FIELD_LABELS = {
  title: 'Headline',
  summary: 'Summary',
  body: 'Story',
  cover: 'Cover picture',
};

async function getPreviewCoverUrl(post, cover) {
  if (cover === undefined) return post?.coverFileId && `/files/${post.coverFileId}`;
  if (cover === null) return null;
  return toDataUrl(await reencodeImage(cover, PREVIEW_COVER_MAX_SIDE_PIXELS));
}

/** Serves the frame beside the news form. Neither route saves anything. */
export function createNewsPreviewRouter(context) {
  const router = createSectionRouter();

  async function renderPreview(post, values) {
    return renderNewsPage({
      ...values,
      coverUrl: await getPreviewCoverUrl(post, readCoverChange(values)),
      publishedAt: post?.publishedAt ?? context.clock.now(),
    });
  }

  router.get('/content/news/:id/preview', async (request, response) => {
    const post = await findNewsPost(context, request.params.id);
    response.send(await renderPreview(post, post ?? NEWS_PREVIEW_SCHEMA.parse({})));
  });

  router.post('/content/news/:id/preview', async (request, response) => {
    const post = await findNewsPost(context, request.params.id);
    try {
      response.send(await renderPreview(post, parseForm(request, NEWS_PREVIEW_SCHEMA)));
    } catch (error) {
      const { errors } = buildFailedForm(request, error, COVER_PROBLEM_FIELDS);
      response.render('content/previewErrors', { errors, labels: FIELD_LABELS });
    }
  });

  return router;
}
