import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createNewsletter } from '../factories/content.js';
import { getPageText } from '../support/adminClient.js';
import { buildPdf } from '../support/buildPdf.js';
import { setUpContentAdmin } from '../support/contentAdmin.js';

const { server, staff, getPublicItems } = setUpContentAdmin();
const ISSUE_ID = randomUUID();
const ISSUE_PATH = `/admin/content/newsletters/${ISSUE_ID}`;
const ISSUE = { title: 'Spring cleaning', issueDate: '2027-04-01' };
const PDF = await buildPdf(3);

function uploadIssue(content, otherFiles) {
  return staff.upload(
    ISSUE_PATH,
    { pdf: { content, fileName: 'issue.pdf' }, ...otherFiles },
    ISSUE,
  );
}

describe('uploading a newsletter', () => {
  it('publishes it under its year', async () => {
    await uploadIssue(PDF);

    expect(await getPublicItems('/newsletters')).toMatchObject([
      { ...ISSUE, year: 2027, sizeBytes: PDF.length },
    ]);
  });

  it('records an audit entry', async () => {
    await uploadIssue(PDF);

    expect(await server.database('auditEntries').where({ section: 'content' })).toMatchObject([
      { actorId: staff.user.id, summary: 'Published the newsletter “Spring cleaning”' },
    ]);
  });

  it('requires a PDF', async () => {
    const response = await staff.post(ISSUE_PATH, ISSUE);

    expect(getPageText(response)).toContain('Choose a file.');
  });

  it.each([
    ['a file that is not a PDF', Buffer.from('<html></html>'), 'not a complete PDF'],
    ['a truncated PDF', PDF.subarray(0, 500), 'not a complete PDF'],
    ['a file over 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1), 'That file is too large.'],
  ])('refuses %s', async (_description, content, expectedMessage) => {
    const response = await uploadIssue(content);

    expect(response.status).toBe(422);
    expect(getPageText(response)).toContain(expectedMessage);
  });

  it('stores no PDF when the cover is refused', async () => {
    await uploadIssue(PDF, { cover: { content: 'plain text', fileName: 'cover.jpg' } }).expect(422);

    expect(await server.database('files')).toEqual([]);
  });
});

describe('an existing newsletter', () => {
  it('keeps its PDF when an edit has no new one', async () => {
    const { pdfFileId } = await createNewsletter(server, { id: ISSUE_ID });

    await staff.post(ISSUE_PATH, ISSUE);

    expect(await server.database('newsletters')).toMatchObject([{ ...ISSUE, pdfFileId }]);
  });

  it('stores only the new PDF after a replacement', async () => {
    await createNewsletter(server, { id: ISSUE_ID });

    await uploadIssue(PDF);

    expect(await server.database('files').pluck('content')).toEqual([PDF]);
  });

  it('is deleted with its PDF', async () => {
    await createNewsletter(server, { id: ISSUE_ID });

    await staff.post(`${ISSUE_PATH}/delete`);

    expect(await getPublicItems('/newsletters')).toEqual([]);
    expect(await server.database('files')).toEqual([]);
  });

  it.each(['q=spring', 'from=2027-01-01'])('is found by %s', async (queryString) => {
    await createNewsletter(server);
    await createNewsletter(server, ISSUE);

    const text = await staff.getText(`/admin/content/newsletters?${queryString}`);

    expect(text).toContain('Spring cleaning');
    expect(text).not.toContain('The repair issue');
  });
});
