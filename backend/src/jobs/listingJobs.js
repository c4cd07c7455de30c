export const listingJobs = [];
