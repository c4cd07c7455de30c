export function createLocalNotifications() {
  return {};
}
