import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEvent,
  createNewsletter,
  createNewsPost,
  createVideo,
} from '../factories/content.js';
import { readPdfPages } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => server.clock.set('2027-03-10T15:00:00Z'));

async function getItems(path) {
  return (await server.api.get(path).expect(200)).body.items;
}

async function getTitles(path) {
  return (await getItems(path)).map((item) => item.title);
}

describe('GET /news', () => {
  it('pages through posts, newest first', async () => {
    await createNewsPost(server, { title: 'Older', publishedAt: '2027-01-01T12:00:00Z' });
    await createNewsPost(server, { title: 'Newer', publishedAt: '2027-02-01T12:00:00Z' });

    const { body: firstPage } = await server.api.get('/news?limit=1');

    expect(firstPage.items).toMatchObject([{ title: 'Newer' }]);
    expect(await getTitles(`/news?cursor=${firstPage.nextCursor}`)).toEqual(['Older']);
  });

  it('leaves out drafts', async () => {
    await createNewsPost(server, { status: 'draft' });

    expect(await getItems('/news')).toEqual([]);
  });

  it.each(['', '/page'])('answers 404 for a draft at /news/:id%s', async (suffix) => {
    const { id } = await createNewsPost(server, { status: 'draft' });

    const response = await server.api.get(`/news/${id}${suffix}`);

    expect(response.status).toBe(404);
  });
});

describe("a post's web page", () => {
  async function getPageHtml(overrides) {
    await createNewsPost(server, overrides);
    const [{ pageUrl }] = await getItems('/news');
    return (await server.api.get(new URL(pageUrl).pathname).expect(200)).text;
  }

  it('renders Markdown', async () => {
    expect(await getPageHtml()).toContain('<strong>120 laptops</strong>');
  });

  it.each(['title', 'summary', 'body'])('shows HTML in the %s as text', async (field) => {
    const html = await getPageHtml({ [field]: '"><script>run()</script>' });

    expect(html).not.toContain('<script>');
    expect(html).toContain('&lt;script&gt;run()');
  });

  it.each(['https://example.org', 'http://example.org', 'mailto:a@example.org', 'tel:5550100'])(
    'links to %s',
    async (url) => {
      expect(await getPageHtml({ body: `[Open](${url})` })).toContain(`<a href="${url}">Open</a>`);
    },
  );

  it.each([
    'javascript:run()',
    'file:///notes.txt',
    'sms:5550100',
    'respruce://settings',
    '//example.org',
    '/admin',
  ])('does not link to %s', async (url) => {
    expect(await getPageHtml({ body: `[Open](${url})` })).not.toContain('>Open</a>');
  });
});

describe('GET /newsletters', () => {
  it('files an issue dated January 1 under that year', async () => {
    await createNewsletter(server, { issueDate: '2027-01-01' });

    expect(await getItems('/newsletters')).toMatchObject([{ year: 2027, issueDate: '2027-01-01' }]);
  });

  it('serves a PDF of the stated size at pdfUrl', async () => {
    await createNewsletter(server);
    const [{ pdfUrl, sizeBytes }] = await getItems('/newsletters');

    const { body: content } = await server.api.get(new URL(pdfUrl).pathname);

    expect(content).toHaveLength(sizeBytes);
    expect(await readPdfPages(content)).toEqual(['Page 1', 'Page 2']);
  });
});

describe('GET /videos', () => {
  it("uses YouTube's thumbnail when staff uploaded none", async () => {
    await createVideo(server, { videoId: 'boombox1985' });

    const [{ thumbnail }] = await getItems('/videos');

    expect(thumbnail).toBe('https://i.ytimg.com/vi/boombox1985/hqdefault.jpg');
  });
});

describe('GET /events', () => {
  it('lists events in progress and to come, soonest first', async () => {
    await createEvent(server, { title: 'Next week' });
    await createEvent(server, { title: 'In progress', startsAt: '2027-03-10T14:00:00Z' });
    await createEvent(server, { title: 'Just ended', startsAt: '2027-03-10T11:00:00Z' });

    expect(await getTitles('/events')).toEqual(['In progress', 'Next week']);
  });

  it('lists a cancelled event but not a draft', async () => {
    await createEvent(server, { status: 'cancelled' });
    await createEvent(server, { status: 'draft' });

    expect(await getItems('/events')).toMatchObject([{ status: 'cancelled' }]);
  });
});
