export function createSystem() {
  const backListeners = new Set();
  return {
    openSettings: jest.fn(),
    setColorScheme: jest.fn(),
    shareLink: jest.fn(),
    addBackListener(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    hasBackListener: () => backListeners.size > 0,
    pressBackButton: () => [...backListeners].at(-1)(),
  };
}
