import { sendActivityDigests } from '../services/activityDigestService.js';
import { sendAlertDigests } from '../services/alertDigestService.js';

export const notificationJobs = [
  { name: 'send_activity_digests', schedule: '* * * * *', run: sendActivityDigests },
  // Matches become due once a day. The later runs send what an outage or the batch limit left pending.
  { name: 'send_alert_digests', schedule: '* * * * *', run: sendAlertDigests },
];
