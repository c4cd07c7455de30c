export const SETTINGS_SCREENS = [
  {
    name: 'report',
    accountName: 'professional',
    path: '/listings/:jobId',
    steps: ['moderation:menu.title', 'moderation:report.title.listing'],
  },
  { name: 'settings', accountName: 'professional', path: '/settings', isFullLength: true },
  { name: 'notification-settings', accountName: 'professional', path: '/settings/notifications' },
  { name: 'password', accountName: 'professional', path: '/settings/password' },
  { name: 'about', accountName: 'professional', path: '/settings/about' },
  { name: 'delete-account', accountName: 'professional', path: '/settings/delete-account' },
  { name: 'reports', accountName: 'moderator', path: '/reports' },
  { name: 'report-detail', accountName: 'moderator', path: '/reports/:reportId', isFullLength: true },
  { name: 'suspended-users', accountName: 'moderator', path: '/suspended-users' },
];
