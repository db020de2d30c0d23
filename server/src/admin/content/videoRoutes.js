import { randomUUID } from 'node:crypto';
import { getVideoUrl } from '@respruce/rules';
import { z } from 'zod';
import { findVideo } from '../../features/videos/queries.js';
import { deleteVideo, saveVideo } from '../../features/videos/service.js';
import { requireRecord } from '../../http/problems.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { COVER_FIELDS, COVER_PROBLEM_FIELDS, readCoverChange } from './coverFields.js';
import { selectVideos } from './queries.js';

const LIST_PATH = '/admin/content/videos';
const VIDEO_SCHEMA = z.object({
  link: fields.text(500),
  title: fields.text(120),
  description: fields.optional(fields.text(500), ''),
  ...COVER_FIELDS,
});
const PROBLEM_FIELDS = {
  ...COVER_PROBLEM_FIELDS,
  invalid_video_link: 'link',
  duplicate_video: 'link',
};

function renderEditor(response, { id, video, form }) {
  response.render('content/videoForm', { video, form, getVideoUrl, path: `${LIST_PATH}/${id}` });
}

export function createVideoAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/content/videos', async (request, response) => {
    const filters = readFilters(request);
    const page = await fetchListPage(request, selectVideos(context, filters));
    response.render('content/videoList', { filters, page });
  });

  router.get('/content/videos/new', (_request, response) =>
    renderEditor(response, { id: randomUUID() }),
  );

  router.get('/content/videos/:id', async (request, response) => {
    const { id } = request.params;
    const video = requireRecord(await findVideo(context, id), `video ${id}`);
    const values = { ...video, link: getVideoUrl(video.videoId) };
    renderEditor(response, { id, video, form: { values } });
  });

  router.post('/content/videos/:id', async (request, response) => {
    const { id } = request.params;
    const video = await findVideo(context, id);
    await submitForm(context, request, {
      schema: VIDEO_SCHEMA,
      problemFields: PROBLEM_FIELDS,
      renderForm: (form) => renderEditor(response, { id, video, form }),
      async save(transaction, values) {
        await saveVideo(transaction, { ...values, id, cover: readCoverChange(values) });
        return {
          summary: `${video ? 'Saved' : 'Published'} the video “${values.title}”`,
          path: `${LIST_PATH}/${id}`,
          redirectPath: LIST_PATH,
        };
      },
    });
  });

  router.post('/content/videos/:id/delete', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const { title } = await deleteVideo(transaction, request.params.id);
        return { summary: `Deleted the video “${title}”`, path: LIST_PATH };
      },
    }),
  );

  return router;
}
