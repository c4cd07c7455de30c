export function createNotificationService() {
  return { startService: () => () => {} };
}
