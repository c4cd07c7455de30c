export const applicationJobs = [];
