import { formatEventTime, formatFileSize } from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import { parseVideoLink } from '../../src/features/videos/parseVideoLink.js';

describe('parseVideoLink', () => {
  it.each([
    'https://www.youtube.com/watch?v=a-B_c123456',
    'https://m.youtube.com/watch?feature=share&v=a-B_c123456&t=30s',
    'https://youtu.be/a-B_c123456?si=tracking',
    'youtube.com/shorts/a-B_c123456',
    'HTTP://WWW.YOUTUBE.COM/live/a-B_c123456',
    'https://www.youtube-nocookie.com/embed/a-B_c123456',
    'https://studio.youtube.com/video/a-B_c123456/edit',
  ])('finds the id in %s', (link) => {
    expect(parseVideoLink(link)).toBe('a-B_c123456');
  });

  it.each([
    'https://www.youtube.com/@respruce',
    'https://www.youtube.com/embed/videoseries?list=PL123',
    'https://www.youtube.com/watch?v=short',
    "https://youtu.be/a-B_c123456');run('",
    'https://youtube.com.example.org/watch?v=a-B_c123456',
    'not a link',
  ])('finds no id in %s', (link) => {
    expect(parseVideoLink(link)).toBeNull();
  });
});

describe('formatEventTime', () => {
  it('names the day once for an event that crosses midnight only in UTC', () => {
    const event = { startsAt: '2027-04-17T21:00:00Z', endsAt: '2027-04-18T00:30:00Z' };

    expect(formatEventTime(event)).toBe('Sat, Apr 17 · 5 PM – 8:30 PM');
  });

  it('names both days of a two-day event', () => {
    const event = { startsAt: '2027-04-17T13:00:00Z', endsAt: '2027-04-18T17:00:00Z' };

    expect(formatEventTime(event)).toBe('Sat, Apr 17 · 9 AM – Sun, Apr 18 · 1 PM');
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [999_000, '999 KB'],
    [999_001, '1.0 MB'],
    [2_440_000, '2.4 MB'],
  ])('formats %i bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });
});
