import { createJobContext } from '@chairwell/backend/test/factories/applicationFactory.js';
import { deactivateListing } from '@chairwell/backend/test/factories/listingFactory.js';
import { createSavedListing } from '@chairwell/backend/test/factories/searchFactory.js';
import { createFillStep } from '../pageSteps.js';

async function prepareEndedSavedJob({ backend }) {
  const { professional, owner, listing } = await createJobContext(backend);
  await createSavedListing(professional, listing);
  await deactivateListing(owner, listing, 'closed');
  return { account: professional };
}

export const SEARCH_SCREENS = [
  { name: 'empty-home', accountName: 'newProfessional', path: '/home' },
  { name: 'empty-saved', accountName: 'newProfessional', path: '/saved' },
  { name: 'home', accountName: 'professional', path: '/home' },
  { name: 'no-results', accountName: 'professional', path: '/home', steps: [createFillStep('farrier')] },
  { name: 'home-rentals', accountName: 'professional', path: '/home', steps: ['search:kinds.rental'] },
  { name: 'home-map', accountName: 'professional', path: '/home', steps: ['search:toolbar.showMap'] },
  {
    name: 'map-selection',
    accountName: 'professional',
    path: '/home',
    steps: ['search:kinds.rental', 'search:toolbar.showMap', /1[.,]100/],
  },
  { name: 'search-radius', accountName: 'professional', path: '/home', steps: [/: 25/] },
  { name: 'search-origin', accountName: 'professional', path: '/home', steps: [/Austin, TX/] },
  {
    name: 'job-filters',
    accountName: 'professional',
    path: '/home',
    steps: ['search:filters.title'],
    isFullLength: true,
  },
  {
    name: 'rental-filters',
    accountName: 'professional',
    path: '/home',
    steps: ['search:kinds.rental', 'search:filters.title'],
    isFullLength: true,
  },
  { name: 'job', accountName: 'professional', path: '/listings/:jobId', isFullLength: true },
  { name: 'rental', accountName: 'professional', path: '/listings/:rentalId', isFullLength: true },
  { name: 'applied-job', accountName: 'professional', path: '/listings/:appliedJobId' },
  {
    name: 'earnings-inputs',
    accountName: 'professional',
    path: '/listings/:rentalId',
    steps: ['earnings:inputs.edit'],
  },
  { name: 'saved', accountName: 'professional', path: '/saved' },
  { name: 'ended-saved-job', path: '/saved', prepare: prepareEndedSavedJob },
  {
    name: 'compare-picker',
    accountName: 'professional',
    path: '/saved',
    steps: ['earnings:comparison.title'],
  },
  { name: 'saved-searches', accountName: 'professional', path: '/saved', steps: ['saved:searches.title'] },
  {
    name: 'compare',
    accountName: 'professional',
    path: '/compare?listingIds=:appliedJobId,:rentalId,:jobId',
    isFullLength: true,
  },
];
