import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createVideo } from '../factories/content.js';
import { getPageText } from '../support/adminClient.js';
import { setUpContentAdmin } from '../support/contentAdmin.js';

const { server, staff, getPublicItems } = setUpContentAdmin();
const RECORD_ID = randomUUID();
const VIDEO_PATH = `/admin/content/videos/${RECORD_ID}`;
const VIDEO = { link: 'https://youtu.be/rotaryPhone?si=abc', title: 'A rotary phone' };

describe('videos', () => {
  it('publishes a video from a pasted link', async () => {
    await staff.post(VIDEO_PATH, VIDEO);

    expect(await getPublicItems('/videos')).toMatchObject([
      { videoId: 'rotaryPhone', title: 'A rotary phone' },
    ]);
  });

  it('keeps the typed title when the link is not a YouTube video', async () => {
    const response = await staff.post(VIDEO_PATH, { ...VIDEO, link: 'https://example.org/video' });

    expect(getPageText(response)).toContain('That is not a link to one YouTube video.');
    expect(response.text).toContain('value="A rotary phone"');
  });

  it('refuses a video that is already listed', async () => {
    await createVideo(server, { videoId: 'rotaryPhone' });

    const response = await staff.post(VIDEO_PATH, VIDEO);

    expect(getPageText(response)).toContain('That video is already in Fun Finds.');
  });

  it('keeps the publication date after an edit', async () => {
    const publishedAt = '2026-05-01T12:00:00.000Z';
    await createVideo(server, { id: RECORD_ID, videoId: 'rotaryPhone', publishedAt });

    await staff.post(VIDEO_PATH, VIDEO);

    expect(await getPublicItems('/videos')).toMatchObject([{ title: VIDEO.title, publishedAt }]);
  });

  it('asks before deleting a video', async () => {
    await createVideo(server, { id: RECORD_ID, title: VIDEO.title });

    const { text: html } = await staff.get(VIDEO_PATH);

    expect(html).toContain('data-confirm="Delete “A rotary phone”? This cannot be undone."');
  });

  it('deletes a video', async () => {
    await createVideo(server, { id: RECORD_ID });

    await staff.post(`${VIDEO_PATH}/delete`);

    expect(await getPublicItems('/videos')).toEqual([]);
  });

  it('finds a video by a word in its title', async () => {
    await createVideo(server);
    await createVideo(server, { title: 'A rotary phone' });

    const text = await staff.getText('/admin/content/videos?q=rotary');

    expect(text).toContain('A rotary phone');
    expect(text).not.toContain('boombox');
  });
});
