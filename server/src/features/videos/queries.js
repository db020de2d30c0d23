import { fetchPage } from '../../http/pagination.js';

export function listVideos({ database }, page) {
  return fetchPage(database('videos'), 'publishedAt', page);
}

export function findVideo({ database }, id) {
  return database('videos').where({ id }).first();
}
