import { z } from 'zod';
import { fields } from '../forms/fields.js';
import { COVER_FIELDS } from './coverFields.js';

const TITLE = fields.text(120);
const SUMMARY = fields.text(200);
// The app caches 30 whole posts, and Android limits its cache to about 2 MB.
const BODY = fields.text(10_000);

export const NEWS_POST_SCHEMA = z.object({
  title: TITLE,
  summary: SUMMARY,
  body: BODY,
  publish: fields.checkbox(),
  ...COVER_FIELDS,
});

export const NEWS_PREVIEW_SCHEMA = z.object({
  title: fields.optional(TITLE, 'Your headline'),
  summary: fields.optional(SUMMARY, 'Your summary'),
  body: fields.optional(BODY, 'Write your story, then choose **Preview**.'),
  ...COVER_FIELDS,
});
