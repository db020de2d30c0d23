import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@respruce/rules';
import { insertFile } from '../../src/features/files/queries.js';
import { buildPdf } from '../support/buildPdf.js';
import { insertRow } from '../support/insertRow.js';

export function createNewsPost(context, overrides) {
  return insertRow(context, 'newsPosts', {
    title: 'Laptops reach Machias',
    summary: 'Every eighth grader has one to take home.',
    body: 'Volunteers delivered **120 laptops** on Tuesday.',
    status: 'published',
    publishedAt: context.clock.now(),
    createdAt: context.clock.now(),
    ...overrides,
  });
}

export async function createNewsletter(context, { pageCount = 2, ...overrides } = {}) {
  const content = await buildPdf(pageCount);
  const pdfFile = { contentType: 'application/pdf', content, isPublic: true };
  return insertRow(context, 'newsletters', {
    title: 'The repair issue',
    issueDate: '2026-10-01',
    pdfFileId: await insertFile(context, pdfFile),
    sizeBytes: content.length,
    ...overrides,
  });
}

export function createVideo(context, overrides) {
  return insertRow(context, 'videos', {
    videoId: randomBytes(8).toString('base64url'),
    title: 'A boombox with a tape inside',
    publishedAt: context.clock.now(),
    ...overrides,
  });
}

/** By default the event starts in 7 days and lasts 4 hours. */
export function createEvent(context, overrides = {}) {
  const startsAt = new Date(overrides.startsAt ?? context.clock.now().getTime() + 7 * DAY_MS);
  return insertRow(context, 'events', {
    title: 'Portland collection day',
    address: '20 Cove Road, Portland, ME 04101',
    lat: 43.6615,
    lng: -70.2623,
    startsAt,
    endsAt: new Date(startsAt.getTime() + 4 * HOUR_MS),
    status: 'published',
    ...overrides,
  });
}
