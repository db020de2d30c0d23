import { deleteUnattachedPhotos } from './service.js';

export const photoJobs = [
  { name: 'delete_unattached_photos', schedule: '25 * * * *', run: deleteUnattachedPhotos },
];
