import './system.css';

const backListeners = new Set();

// Escape stands in for Android's back button.
document.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') {
    [...backListeners].at(-1)?.();
  }
});

export const system = {
  addBackListener(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },

  openSettings: () => alert('On a phone, this opens the system settings.'),

  setColorScheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },

  shareLink: async ({ url }) => window.open(url, '_blank'),
};
