import { Problem } from '../../http/problems.js';
import { deleteContentRecord, saveContentRecord } from '../content/records.js';
import { parseVideoLink } from './parseVideoLink.js';
import { DUPLICATE_VIDEO, INVALID_VIDEO_LINK } from './problems.js';

export async function saveVideo(context, { id, link, title, description, cover }) {
  const videoId = parseVideoLink(link);
  if (!videoId) throw new Problem(INVALID_VIDEO_LINK, 'link must hold a YouTube video id');
  try {
    const video = { id, videoId, title, description, cover };
    return await saveContentRecord(context, 'videos', video, { publishedAt: context.clock.now() });
  } catch (error) {
    if (error.constraint !== 'videos_video_id_key') throw error;
    throw new Problem(DUPLICATE_VIDEO, `another video has videoId ${videoId}`);
  }
}

export function deleteVideo(context, id) {
  return deleteContentRecord(context, 'videos', id);
}
