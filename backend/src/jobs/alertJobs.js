export const alertJobs = [];
