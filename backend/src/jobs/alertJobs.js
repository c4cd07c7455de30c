import { ALERT_JOB_NAME, sendPendingAlerts } from '../services/alertService.js';

export const alertJobs = [{ name: ALERT_JOB_NAME, schedule: '* * * * *', run: sendPendingAlerts }];
