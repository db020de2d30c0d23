import { runInTransaction } from '../../context.js';
import { Problem, STATUS_CONFLICT } from '../../http/problems.js';
import { deleteContentRecord, saveContentRecord } from '../content/records.js';
import { notifySubscribers } from '../notifications/service.js';

/** Creates a draft, or changes a post without changing its status. */
export function saveNewsPost(context, { id, title, summary, body, cover }) {
  const post = { id, title, summary, body, cover };
  return saveContentRecord(context, 'newsPosts', post, { createdAt: context.clock.now() });
}

/** Publishes a post. Only its first publication sets its date and notifies subscribers. */
export function publishNewsPost(context, id) {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const [firstPublication] = await database('newsPosts')
      .where({ id, publishedAt: null })
      .update({ publishedAt: clock.now() }, '*');
    await database('newsPosts').where({ id }).update({ status: 'published' });
    if (!firstPublication) return { notifiedCount: 0 };

    const { title, summary: body } = firstPublication;
    const notification = { kind: 'news', title, body, path: `news/${id}` };
    return { notifiedCount: await notifySubscribers(transaction, notification) };
  });
}

export async function unpublishNewsPost({ database }, id) {
  const [post] = await database('newsPosts')
    .where({ id, status: 'published' })
    .update({ status: 'draft' }, '*');
  if (!post) throw new Problem(STATUS_CONFLICT, `news post ${id} must be published`);
  return post;
}

export function deleteNewsPost(context, id) {
  return deleteContentRecord(context, 'newsPosts', id);
}
