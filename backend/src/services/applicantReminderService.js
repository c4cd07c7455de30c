import { listDueReminders, recordReminder } from '../models/applicantReminderModel.js';
import { runInTransaction } from '../models/database.js';
import { createNotification } from './notificationService.js';

/** Notifies each owner who has overdue applications, at most once per day in the business's time zone. */
export async function sendApplicantReminders(dependencies, currentTime = new Date()) {
  for (const reminder of await listDueReminders(dependencies.pool, currentTime)) {
    await runInTransaction(dependencies.pool, async (transaction) => {
      if (await recordReminder(transaction, reminder)) {
        await createNotification(dependencies, transaction, {
          userId: reminder.ownerId,
          type: 'applicants_waiting',
          details: { count: reminder.applicantCount },
        });
      }
    });
  }
}
