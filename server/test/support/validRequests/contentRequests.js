import { randomUUID } from 'node:crypto';
import { createDownloadLink } from '../../../src/features/downloads/service.js';
import { insertFile } from '../../../src/features/files/queries.js';
import { createNewsPost, createVideo } from '../../factories/content.js';
import { buildEmptyRequest, buildPageRequest, createIdRequestBuilder } from './requestParts.js';

const FILE = { contentType: 'application/pdf', content: Buffer.alloc(50_000) };

export const CONTENT_REQUESTS = {
  getHealth: buildEmptyRequest,
  getOrganization: buildEmptyRequest,
  async getDownload(context) {
    const { url } = await createDownloadLink(context, { ...FILE, fileName: 'receipt.pdf' });
    return { params: { token: url.split('/').at(-1) } };
  },
  getPublicFile: async (context) => ({
    params: { id: await insertFile(context, { ...FILE, isPublic: true }) },
  }),
  listNewsPosts: buildPageRequest,
  getNewsPost: createIdRequestBuilder((context) => createNewsPost(context)),
  getNewsPostWebPage: createIdRequestBuilder((context) => createNewsPost(context)),
  listNewsletters: buildEmptyRequest,
  listVideos: buildPageRequest,
  getVideo: createIdRequestBuilder((context) => createVideo(context)),
  listEvents: buildEmptyRequest,
  askAssistant: () => ({
    headers: { 'X-Device-Id': randomUUID() },
    body: {
      question: 'Can I drop off a printer near Bangor on Saturday?',
      lat: 43.68,
      lng: -70.37,
    },
  }),
};
