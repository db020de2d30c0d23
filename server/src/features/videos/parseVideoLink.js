import { isVideoId } from '@respruce/rules';

const VIDEO_HOST_PATTERN = /^((www|m|music|studio)\.)?youtube(-nocookie)?\.com$/;
const VIDEO_PATH_PATTERN = /^\/(?:shorts|embed|live|video)\/([^/]+)/;
// An embedded playlist has this word, which is as long as an id, where the id would be.
const PLAYLIST_PLACEHOLDER = 'videoseries';

function findIdInUrl({ hostname, pathname, searchParams }) {
  if (hostname === 'youtu.be') return pathname.split('/')[1];
  if (!VIDEO_HOST_PATTERN.test(hostname)) return null;
  return pathname === '/watch' ? searchParams.get('v') : VIDEO_PATH_PATTERN.exec(pathname)?.[1];
}

/** Returns the video id in a YouTube link, with or without its scheme, or null if it has none. */
export function parseVideoLink(link) {
  const url = URL.parse(/^https?:\/\//i.test(link) ? link : `https://${link}`);
  const videoId = url && findIdInUrl(url);
  return isVideoId(videoId) && videoId !== PLAYLIST_PLACEHOLDER ? videoId : null;
}
