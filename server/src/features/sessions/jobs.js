export const sessionJobs = [];
