export const MESSAGING_SCREENS = [
  { name: 'empty-messages', accountName: 'newProfessional', path: '/home', steps: ['common:tabs.messages'] },
  { name: 'messages', accountName: 'professional', path: '/home', steps: ['common:tabs.messages'] },
  { name: 'conversation', accountName: 'professional', path: '/conversations/:conversationId' },
  { name: 'notifications', accountName: 'professional', path: '/notifications' },
  { name: 'blocked-users', accountName: 'professional', path: '/blocked-users' },
];
