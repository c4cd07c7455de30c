import { sendApplicantReminders } from '../services/applicantReminderService.js';
import { CALENDAR_JOB_NAME, sendCalendarInvitations } from '../services/calendarInvitationService.js';

export const applicationJobs = [
  { name: CALENDAR_JOB_NAME, schedule: '* * * * *', run: sendCalendarInvitations },
  // Hourly, because the morning begins at a different time in each time zone.
  { name: 'send_applicant_reminders', schedule: '10 * * * *', run: sendApplicantReminders },
];
