export const AUTH_SCREENS = [
  { name: 'welcome', accountName: 'signedOut', path: '/welcome' },
  { name: 'language', accountName: 'signedOut', path: '/welcome', steps: [/English|Español|Tiếng Việt/] },
  { name: 'create-account', accountName: 'signedOut', path: '/create-account' },
  { name: 'forgot-password', accountName: 'signedOut', path: '/forgot-password', steps: ['auth:sendCode'] },
  {
    name: 'code',
    accountName: 'signedOut',
    path: '/code-sign-in?email=maya@example.test',
    steps: ['auth:sendCode'],
  },
  { name: 'role-choice', accountName: 'withoutRole', path: '/' },
];
