import { formatInstant, formatLocalDate, getLocalDate } from './calendar.js';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

/** Returns whether a link in staff-written content may be opened. */
export function isAllowedLink(url) {
  return ALLOWED_LINK_PATTERN.test(url);
}

/** Limits a markdown-it instance to the syntax that the app and the server both render. */
export function configureMarkdown(markdownIt) {
  markdownIt.set({ html: false, linkify: true, breaks: true });
  markdownIt.disable(['image', 'code', 'fence', 'backticks', 'table']);
  markdownIt.validateLink = isAllowedLink;
  return markdownIt;
}

export function isVideoId(text) {
  return typeof text === 'string' && VIDEO_ID_PATTERN.test(text);
}

export function getVideoUrl(videoId) {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(videoId)}`;
}

function formatEventDay(instant) {
  return formatInstant(instant, 'EEE, MMM d');
}

function formatEventHour(instant) {
  return formatInstant(instant, 'h:mm a').replace(':00', '');
}

/** Returns text such as "Sat, Apr 17 · 9 AM – 1:30 PM", in the organization's timezone. */
export function formatEventTime({ startsAt, endsAt }) {
  const isSingleDay = getLocalDate(startsAt) === getLocalDate(endsAt);
  const endDay = isSingleDay ? '' : `${formatEventDay(endsAt)} · `;
  return `${formatEventDay(startsAt)} · ${formatEventHour(startsAt)} – ${endDay}${formatEventHour(endsAt)}`;
}

export function formatIssueMonth({ issueDate }) {
  return formatLocalDate(issueDate, 'MMMM yyyy');
}

/** Returns text such as "640 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
