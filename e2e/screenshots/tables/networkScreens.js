import { randomUUID } from 'node:crypto';
import {
  createFillStep,
  createPendingRequestStep,
  createResponseStep,
  disconnectNetwork,
  mockPhotoSelection,
} from '../pageSteps.js';

const SERVER_ERROR_RESPONSE = { status: 500, json: { error: { code: 'internal_error' } } };
const PHOTO_UPLOAD_STEPS = [mockPhotoSelection, 'media:addPhotos', 'media:source.library'];

export const NETWORK_SCREENS = [
  {
    name: 'loading-list',
    accountName: 'professional',
    path: '/home',
    steps: [createPendingRequestStep(/\/me\/applications/), 'common:tabs.applications'],
    hasProgressBar: true,
  },
  {
    name: 'failed-list',
    accountName: 'professional',
    path: '/home',
    steps: [createResponseStep(/\/me\/applications/, SERVER_ERROR_RESPONSE), 'common:tabs.applications'],
  },
  {
    name: 'failed-refetch',
    accountName: 'professional',
    path: '/notifications',
    steps: [
      // The app does not retry a 4xx response, so the banner appears at once.
      createResponseStep(/\/notifications$/, { status: 429 }),
      createResponseStep(/\/notifications\/read$/, { status: 204 }),
      'notifications:readAll',
    ],
  },
  {
    name: 'failed-submission',
    accountName: 'professional',
    path: '/listings/:jobId',
    steps: [
      createResponseStep(/\/applications$/, SERVER_ERROR_RESPONSE),
      'applications:apply.open',
      createFillStep('I can start in May.'),
      'applications:apply.submit',
    ],
  },
  { name: 'missing-listing', accountName: 'professional', path: `/listings/${randomUUID()}` },
  {
    name: 'render-error',
    accountName: 'professional',
    path: '/home',
    steps: [
      createResponseStep(/\/me\/applications/, { json: { items: [null], nextCursor: null } }),
      'common:tabs.applications',
    ],
  },
  {
    name: 'upload-progress',
    accountName: 'newProfessional',
    path: '/edit-portfolio',
    steps: [createPendingRequestStep(/\/media$/), ...PHOTO_UPLOAD_STEPS],
    hasProgressBar: true,
  },
  {
    name: 'failed-upload',
    accountName: 'newProfessional',
    path: '/edit-portfolio',
    steps: [createResponseStep(/\/media$/, SERVER_ERROR_RESPONSE), ...PHOTO_UPLOAD_STEPS],
  },
  { name: 'offline-welcome', accountName: 'signedOut', path: '/welcome', steps: [disconnectNetwork] },
  { name: 'offline-home', accountName: 'professional', path: '/home', steps: [disconnectNetwork] },
  {
    name: 'offline-map',
    accountName: 'professional',
    path: '/home',
    steps: [disconnectNetwork, 'search:toolbar.showMap'],
  },
  {
    name: 'offline-uncached-list',
    accountName: 'professional',
    path: '/home',
    steps: [disconnectNetwork, 'common:tabs.applications'],
  },
  { name: 'offline-job', accountName: 'professional', path: '/listings/:jobId', steps: [disconnectNetwork] },
  {
    name: 'offline-conversation',
    accountName: 'professional',
    path: '/conversations/:conversationId',
    steps: [disconnectNetwork, createFillStep('On my way.'), /^(Send|Enviar|Gửi)$/],
  },
  { name: 'offline-postings', accountName: 'owner', path: '/postings', steps: [disconnectNetwork] },
  { name: 'offline-new-posting', accountName: 'owner', path: '/listings/new', steps: [disconnectNetwork] },
  {
    name: 'offline-applicant',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: [disconnectNetwork],
  },
  { name: 'offline-settings', accountName: 'professional', path: '/settings', steps: [disconnectNetwork] },
];
