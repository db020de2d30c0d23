export const adminJobs = [];
