import { fetchPage } from '../../http/pagination.js';

export function listPublishedNewsPosts({ database }, page) {
  return fetchPage(database('newsPosts').where({ status: 'published' }), 'publishedAt', page);
}

export function findPublishedNewsPost({ database }, id) {
  return database('newsPosts').where({ id, status: 'published' }).first();
}

export function findNewsPost({ database }, id) {
  return database('newsPosts').where({ id }).first();
}
