import {
  bookFirstProposedTime,
  createApplication,
  createApplicationContext,
  createInterviewProposal,
  setApplicationStatus,
} from '@chairwell/backend/test/factories/applicationFactory.js';
import {
  createJobListing,
  createOwner,
  deactivateListing,
} from '@chairwell/backend/test/factories/listingFactory.js';
import { createProfessional } from '@chairwell/backend/test/factories/profileFactory.js';
import { createFillStep } from '../pageSteps.js';

async function prepareBookedInterview({ backend }) {
  // The job is outside the search radius of the other captures.
  const owner = await createOwner(backend, { distanceKm: 300 });
  const professional = await createProfessional(backend);
  const application = await createApplication(professional, await createJobListing(owner));
  await setApplicationStatus(owner, application, 'viewed');
  await bookFirstProposedTime(professional, await createInterviewProposal(owner, application));
  return { account: professional, path: `/applications/${application.id}` };
}

async function prepareEndedJob({ backend }) {
  const { professional, owner, listing } = await createApplicationContext(backend);
  await deactivateListing(owner, listing, 'closed');
  return { account: professional, path: `/listings/${listing.id}` };
}

export const HIRING_SCREENS = [
  { name: 'business-setup', accountName: 'withoutBusiness', path: '/', isFullLength: true },
  { name: 'empty-applications', accountName: 'newProfessional', path: '/applications' },
  { name: 'empty-postings', accountName: 'newOwner', path: '/postings' },
  { name: 'empty-applicants', accountName: 'newOwner', path: '/applicants' },
  {
    name: 'apply',
    accountName: 'professional',
    path: '/listings/:jobId',
    steps: ['applications:apply.open'],
  },
  {
    name: 'discard-changes',
    accountName: 'professional',
    path: '/listings/:jobId',
    steps: ['applications:apply.open', createFillStep('I can start in May.'), 'common:actions.close'],
  },
  { name: 'ended-job', prepare: prepareEndedJob },
  { name: 'booked-interview', prepare: prepareBookedInterview, isFullLength: true },
  { name: 'business-page', accountName: 'professional', path: '/businesses/:businessId' },
  { name: 'applications', accountName: 'professional', path: '/applications' },
  {
    name: 'application',
    accountName: 'professional',
    path: '/applications/:applicationId',
    steps: [/\d:00/],
    isFullLength: true,
  },
  {
    name: 'withdraw',
    accountName: 'professional',
    path: '/applications/:applicationId',
    steps: ['applications:withdraw'],
  },
  {
    name: 'cancel-interview',
    accountName: 'professional',
    path: '/applications/:applicationId',
    steps: ['interviews:cancel.label'],
  },
  { name: 'postings', accountName: 'owner', path: '/postings' },
  { name: 'new-posting', accountName: 'owner', path: '/listings/new', isFullLength: true },
  {
    name: 'posting-errors',
    accountName: 'newOwner',
    path: '/listings/new',
    steps: ['posting:editor.terms', 'posting:publish.label'],
    isFullLength: true,
  },
  { name: 'edit-rental', accountName: 'owner', path: '/listings/:rentalId/edit', isFullLength: true },
  { name: 'own-job', accountName: 'owner', path: '/listings/:appliedJobId' },
  { name: 'manage-posting', accountName: 'owner', path: '/listings/:appliedJobId/manage' },
  { name: 'extend-posting', accountName: 'owner', path: '/listings/:appliedJobId/manage?action=extend' },
  { name: 'close-posting', accountName: 'owner', path: '/listings/:appliedJobId/manage?action=close' },
  { name: 'applicants', accountName: 'owner', path: '/applicants' },
  { name: 'job-applicants', accountName: 'owner', path: '/listings/:appliedJobId/applicants' },
  { name: 'applicant', accountName: 'owner', path: '/applications/:applicationId', isFullLength: true },
  {
    name: 'change-status',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: ['applications:changeStatus.title'],
  },
  {
    name: 'hire',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: ['applications:changeStatus.title', 'applications:changeStatus.hired'],
  },
  {
    name: 'interview-proposal',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: ['interviews:propose.again', 'interviews:slot.add'],
  },
  {
    name: 'time-picker',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: ['interviews:propose.again', /: 10:00/],
  },
  {
    name: 'private-note',
    accountName: 'owner',
    path: '/applications/:applicationId',
    steps: ['applications:privateNote.add'],
  },
  { name: 'business', accountName: 'owner', path: '/business' },
  { name: 'delete-business', accountName: 'owner', path: '/business', steps: [/Juniper/] },
  { name: 'new-business', accountName: 'owner', path: '/businesses/new' },
  { name: 'edit-business', accountName: 'owner', path: '/businesses/:businessId/edit', isFullLength: true },
  {
    name: 'move-pin',
    accountName: 'owner',
    path: '/businesses/:businessId/edit',
    steps: ['location:movePin.title'],
  },
];
