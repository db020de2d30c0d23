import { matchDateRange, matchInstantRange, matchSearch } from '../lists/filters.js';

export function selectNewsPosts({ database }, { q, status }) {
  return database('newsPosts')
    .select('id', 'title', 'summary', 'coverFileId', 'status', 'publishedAt')
    .where(status ? { status } : {})
    .where(matchSearch(['title', 'summary'], q))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}

export function selectNewsletters({ database }, { q, from, to }) {
  return database('newsletters')
    .where(matchSearch(['title'], q))
    .where(matchDateRange('issueDate', { from, to }))
    .orderBy('issueDate', 'desc')
    .orderBy('id', 'desc');
}

export function selectVideos({ database }, { q, from, to }) {
  return database('videos')
    .where(matchSearch(['title', 'description'], q))
    .where(matchInstantRange('publishedAt', { from, to }))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc');
}
