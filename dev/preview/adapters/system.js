export const system = {
  openSettings: () => alert('On a phone, this opens the system settings.'),

  setColorScheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },

  shareLink: async ({ url }) => window.open(url, '_blank'),
};
