import { create } from 'zustand';

/** Maps the id of each issue being downloaded to `{ progress, abortController }`. */
export const useNewsletterDownloadStore = create(() => ({}));
