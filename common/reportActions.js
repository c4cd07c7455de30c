export const REPORT_RETENTION_DAYS = 30;

// Only dismissal needs an open report, so that a moderator can remove content and then suspend its author.
const REPORT_ACTION_CONDITIONS = {
  remove_listing: (report) => report.targetType === 'listing' && !report.isContentRemoved,
  remove_message: (report) => report.targetType === 'message' && !report.isContentRemoved,
  suspend_user: (report) => !report.isUserSuspended && !report.isUserDeleted,
  dismiss: (report) => report.resolvedAt === null,
};

export const REPORT_ACTIONS = Object.keys(REPORT_ACTION_CONDITIONS);

export function listAllowedActions(report) {
  return REPORT_ACTIONS.filter((action) => REPORT_ACTION_CONDITIONS[action](report));
}
