export const shiftJobs = [];
