export const PROFILE_SCREENS = [
  { name: 'profile-setup', accountName: 'withoutProfile', path: '/', isFullLength: true },
  { name: 'empty-profile', accountName: 'newProfessional', path: '/profile' },
  { name: 'profile', accountName: 'professional', path: '/profile', isFullLength: true },
  { name: 'gallery', accountName: 'professional', path: '/profile', steps: [/Copper gloss/] },
  { name: 'edit-profile', accountName: 'professional', path: '/edit-profile', isFullLength: true },
  { name: 'edit-portfolio', accountName: 'professional', path: '/edit-portfolio' },
  { name: 'professional-profile', accountName: 'owner', path: '/profiles/:professionalId' },
];
