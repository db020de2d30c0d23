import { deleteExpiredDownloads } from './service.js';

export const downloadJobs = [
  { name: 'delete_expired_downloads', schedule: '*/5 * * * *', run: deleteExpiredDownloads },
];
