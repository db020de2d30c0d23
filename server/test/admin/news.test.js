import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/admin/lists/paging.js';
import { createNewsPost } from '../factories/content.js';
import { getPageText } from '../support/adminClient.js';
import { buildCoverUpload, setUpContentAdmin } from '../support/contentAdmin.js';

const { server, staff, subscriber, getPublicItems } = setUpContentAdmin();
const POST_ID = randomUUID();
const POST_PATH = `/admin/content/news/${POST_ID}`;
const STORY = { title: 'Laptops reach Machias', summary: 'One for each student.', body: '**120**' };
const PUBLISHED_STORY = { ...STORY, publish: 'on' };

describe('saving a story', () => {
  it('keeps a draft out of the app and notifies nobody', async () => {
    await staff.post(POST_PATH, STORY).expect(303);

    expect(await getPublicItems('/news')).toEqual([]);
    expect(await server.database('notifications')).toEqual([]);
  });

  it('keeps the typed text when the cover is not an image', async () => {
    const cover = { content: 'plain text', fileName: 'cover.jpg' };

    const response = await staff.upload(POST_PATH, { cover }, STORY);

    expect(response.status).toBe(422);
    expect(getPageText(response)).toMatch(/One for each student.*not a complete JPEG/);
  });

  it('reduces a cover to 1280 pixels', async () => {
    await staff.upload(POST_PATH, { cover: await buildCoverUpload(2560, 1440) }, PUBLISHED_STORY);

    const [{ coverUrl }] = await getPublicItems('/news');
    const { body: cover } = await server.api.get(new URL(coverUrl).pathname);
    expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 1280 });
  });

  it('keeps the cover when an edit has no new one', async () => {
    await staff.upload(POST_PATH, { cover: await buildCoverUpload() }, PUBLISHED_STORY);

    await staff.post(POST_PATH, { ...STORY, title: 'Corrected' });

    expect(await getPublicItems('/news')).toMatchObject([
      { title: 'Corrected', coverUrl: expect.any(String) },
    ]);
  });

  it('deletes the file of a removed cover', async () => {
    await staff.upload(POST_PATH, { cover: await buildCoverUpload() }, STORY).expect(303);

    await staff.post(POST_PATH, { ...STORY, removeCover: 'on' });

    expect(await server.database('files')).toEqual([]);
  });
});

describe('publishing a story', () => {
  it('notifies only those who opted in, with a link to the story', async () => {
    await staff.post(POST_PATH, PUBLISHED_STORY);

    expect(await server.database('notifications')).toMatchObject([
      { userId: subscriber.id, kind: 'news', title: STORY.title, path: `news/${POST_ID}` },
    ]);
  });

  it('records who published it and how many were notified', async () => {
    await staff.post(POST_PATH, PUBLISHED_STORY);

    expect(await staff.getText(POST_PATH)).toContain(
      'Published the story “Laptops reach Machias” Notified 1 person. Dana Thibodeau',
    );
  });

  it('creates one post and one notification from two simultaneous submissions', async () => {
    await Promise.all([1, 2].map(() => staff.post(POST_PATH, PUBLISHED_STORY).expect(303)));

    expect(await getPublicItems('/news')).toHaveLength(1);
    expect(await server.database('notifications')).toHaveLength(1);
  });

  it('neither notifies again nor changes the date when it is republished', async () => {
    const publishedAt = '2026-05-01T12:00:00.000Z';
    await createNewsPost(server, { id: POST_ID, publishedAt });
    await staff.post(`${POST_PATH}/unpublish`).expect(303);

    await staff.post(POST_PATH, PUBLISHED_STORY);

    expect(await getPublicItems('/news')).toMatchObject([{ publishedAt }]);
    expect(await server.database('notifications')).toEqual([]);
  });

  it.each(['unpublish', 'delete'])('takes it out of the app on %s', async (action) => {
    await createNewsPost(server, { id: POST_ID });

    await staff.post(`${POST_PATH}/${action}`);

    expect(await getPublicItems('/news')).toEqual([]);
  });
});

describe('the story preview', () => {
  it('shows unsaved text and cover without saving them', async () => {
    const response = await staff.upload(
      `${POST_PATH}/preview`,
      { cover: await buildCoverUpload() },
      STORY,
    );

    expect(response.text).toContain('<strong>120</strong>');
    expect(response.text).toContain('<img src="data:image/jpeg');
    expect(await server.database('newsPosts')).toEqual([]);
  });

  it('names the field that is too long', async () => {
    const response = await staff.post(`${POST_PATH}/preview`, { title: 'x'.repeat(121) });

    expect(getPageText(response)).toContain('Headline: Use at most 120 characters.');
  });
});

describe('the story list', () => {
  it.each(['q=ferry', 'status=draft'])('filters by %s', async (queryString) => {
    await createNewsPost(server);
    await createNewsPost(server, { title: 'A lab by ferry', status: 'draft' });

    const text = await staff.getText(`/admin/content/news?${queryString}`);

    expect(text).toContain('A lab by ferry');
    expect(text).not.toContain('Laptops reach Machias');
  });

  it('puts the oldest story on the second page', async () => {
    await createNewsPost(server, { title: 'Oldest', createdAt: '2020-01-01T12:00:00Z' });
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createNewsPost(server)));

    expect(await staff.getText('/admin/content/news')).not.toContain('Oldest');
    expect(await staff.getText('/admin/content/news?page=2')).toContain('Oldest');
  });
});
