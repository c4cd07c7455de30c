import { expireListings, sendExpiryReminders } from '../services/listingExpiryService.js';

export const listingJobs = [
  // Hourly, because the day ends at a different time in each time zone.
  { name: 'expire_listings', schedule: '1 * * * *', run: expireListings },
  { name: 'send_expiry_reminders', schedule: '5 * * * *', run: sendExpiryReminders },
];
