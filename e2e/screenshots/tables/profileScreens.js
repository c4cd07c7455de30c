import { grantCameraPermission, waitForStableScreen } from '../pageSteps.js';

const OPEN_CAMERA_STEPS = ['media:addPhotos', 'media:source.camera'];

export const PROFILE_SCREENS = [
  { name: 'profile-setup', accountName: 'withoutProfile', path: '/', isFullLength: true },
  { name: 'empty-profile', accountName: 'newProfessional', path: '/profile' },
  { name: 'profile', accountName: 'professional', path: '/profile', isFullLength: true },
  { name: 'gallery', accountName: 'professional', path: '/profile', steps: [/Copper gloss/] },
  { name: 'edit-profile', accountName: 'professional', path: '/edit-profile', isFullLength: true },
  { name: 'edit-portfolio', accountName: 'professional', path: '/edit-portfolio' },
  { name: 'profile-setup-errors', accountName: 'withoutProfile', path: '/', steps: ['profile:setup.submit'] },
  { name: 'photo-sheet', accountName: 'professional', path: '/edit-portfolio', steps: [/Copper gloss/] },
  {
    name: 'photo-deletion',
    accountName: 'professional',
    path: '/edit-portfolio',
    steps: [/Copper gloss/, 'media:deletion.portfolio.action'],
  },
  {
    name: 'file-sources',
    accountName: 'professional',
    path: '/edit-profile',
    steps: ['profile:documents.addCertification'],
  },
  {
    name: 'camera-denied',
    accountName: 'professional',
    path: '/edit-portfolio',
    steps: OPEN_CAMERA_STEPS,
  },
  {
    name: 'camera',
    accountName: 'professional',
    path: '/edit-portfolio',
    steps: [grantCameraPermission, ...OPEN_CAMERA_STEPS],
  },
  {
    name: 'camera-review',
    accountName: 'professional',
    path: '/edit-portfolio',
    steps: [grantCameraPermission, ...OPEN_CAMERA_STEPS, waitForStableScreen, 'media:camera.shutter'],
  },
  {
    name: 'pdf-viewer',
    accountName: 'professional',
    path: '/profile',
    steps: [/\.pdf/],
  },
  { name: 'license-sheet', accountName: 'professional', path: '/edit-profile', steps: [/Texas/] },
  {
    name: 'spoken-languages',
    accountName: 'professional',
    path: '/edit-profile',
    steps: ['profile:fields.chooseLanguages'],
  },
  { name: 'professional-profile', accountName: 'owner', path: '/profiles/:professionalId' },
];
