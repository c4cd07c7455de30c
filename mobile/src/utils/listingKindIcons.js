export const LISTING_KIND_ICONS = { job: 'briefcase-outline', rental: 'key-outline' };
