export function createMediaService() {
  return {};
}
