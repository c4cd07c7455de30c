import { deleteUnreferencedMedia } from '../services/mediaCleanupService.js';

export const mediaJobs = [
  { name: 'delete_unreferenced_media', schedule: '40 9 * * *', run: deleteUnreferencedMedia },
];
