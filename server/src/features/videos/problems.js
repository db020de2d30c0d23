export const INVALID_VIDEO_LINK = {
  status: 422,
  code: 'invalid_video_link',
  title: 'That is not a link to one YouTube video. On YouTube, choose Share, then Copy.',
};
export const DUPLICATE_VIDEO = {
  status: 409,
  code: 'duplicate_video',
  title: 'That video is already in Fun Finds.',
};
