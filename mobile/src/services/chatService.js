export function createChatService() {
  return { startService: () => () => {} };
}
