import { readFile } from 'node:fs/promises';
import { addDaysToLocalDate, DAY_MS, getInstant, getLocalDate, getWeekday } from '@respruce/rules';
import { insertFile } from '../../src/features/files/queries.js';
import { renderNewsletterCover, renderScene } from './content/coverArt.js';
import { renderNewsletterPdf } from './content/newsletterPdf.js';

const SATURDAY = 6;
const STORIES_PER_ISSUE = 3;

// Even years take the first edition of each quarter, and odd years the second.
const QUARTERLY_EDITIONS = {
  '01': [
    { title: 'On the road all winter', scene: 'truck' },
    { title: 'A light in every window', scene: 'cabin' },
  ],
  '04': [
    { title: 'The spring cleaning issue', scene: 'tent' },
    { title: 'From closet to coast', scene: 'coast' },
  ],
  '07': [
    { title: 'Special delivery, by sea', scene: 'ferry' },
    { title: 'A summer of collection days', scene: 'tent' },
  ],
  10: [
    { title: 'Back to school, plugged in', scene: 'school' },
    { title: 'The library issue', scene: 'library' },
  ],
};

async function readSamples(name) {
  return JSON.parse(await readFile(new URL(`content/${name}.json`, import.meta.url)));
}

async function readSamplesWithCovers({ clock }, name) {
  const samples = await readSamples(name);
  return Promise.all(
    samples.map(async ({ scene, ageDays, ...sample }) => ({
      ...sample,
      cover: await renderScene(scene),
      publishedAt: new Date(clock.now().getTime() - ageDays * DAY_MS),
    })),
  );
}

function insertPublicFile(context, content, contentType = 'image/jpeg') {
  return insertFile(context, { contentType, content, isPublic: true });
}

async function loadNewsPosts(context, stories) {
  for (const { cover, body, ...story } of stories) {
    await context.database('newsPosts').insert({
      ...story,
      body: body.join('\n\n'),
      coverFileId: await insertPublicFile(context, cover),
      status: 'published',
      createdAt: story.publishedAt,
    });
  }
}

async function loadVideos(context) {
  for (const { cover, ...video } of await readSamplesWithCovers(context, 'videos')) {
    const coverFileId = await insertPublicFile(context, cover);
    await context.database('videos').insert({ ...video, coverFileId });
  }
}

function listIssues(today) {
  const currentYear = Number(today.slice(0, 4));
  return [currentYear - 2, currentYear - 1, currentYear]
    .flatMap((year) =>
      Object.entries(QUARTERLY_EDITIONS).map(([month, editions]) => ({
        ...editions[year % 2],
        issueDate: `${year}-${month}-01`,
      })),
    )
    .filter(({ issueDate }) => issueDate <= today);
}

async function loadNewsletters(context, stories) {
  for (const [index, issue] of listIssues(getLocalDate(context.clock.now())).entries()) {
    const firstStoryIndex = (index * STORIES_PER_ISSUE) % stories.length;
    const issueStories = stories.slice(firstStoryIndex, firstStoryIndex + STORIES_PER_ISSUE);
    const cover = await renderNewsletterCover(issue);
    const pdf = await renderNewsletterPdf(issue, cover, issueStories);
    await context.database('newsletters').insert({
      title: issue.title,
      issueDate: issue.issueDate,
      pdfFileId: await insertPublicFile(context, pdf, 'application/pdf'),
      sizeBytes: pdf.length,
      coverFileId: await insertPublicFile(context, cover),
    });
  }
}

async function loadEvents({ database, clock }) {
  const tomorrow = addDaysToLocalDate(getLocalDate(clock.now()), 1);
  const nextSaturday = addDaysToLocalDate(tomorrow, SATURDAY - getWeekday(tomorrow));
  const events = await readSamples('events');
  await database('events').insert(
    events.map(({ weeksAhead, start, end, ...event }) => {
      const date = addDaysToLocalDate(nextSaturday, weeksAhead * 7);
      return {
        status: 'published',
        ...event,
        startsAt: getInstant(date, start),
        endsAt: getInstant(date, end),
      };
    }),
  );
}

export async function loadSampleContent(context) {
  const stories = await readSamplesWithCovers(context, 'stories');
  await loadNewsPosts(context, stories);
  await loadVideos(context);
  await loadNewsletters(context, stories);
  await loadEvents(context);
}
