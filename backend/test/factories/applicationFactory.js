import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { getBody } from '../support/getBody.js';
import { createJobListing, createOwner } from './listingFactory.js';
import { createProfessional } from './profileFactory.js';

export function createApplication(professional, listing, values = {}) {
  return getBody(professional.api.post(`/listings/${listing.id}/applications`).send(values));
}

/** Opens the application and sets its `status`, as `account` would in the app. */
export async function setApplicationStatus(account, application, status) {
  await getBody(account.api.post(`/applications/${application.id}/view`));
  return getBody(account.api.put(`/applications/${application.id}/status`).send({ status }));
}

/** Returns `{ professional, owner, listing }` for an active job without applications. */
export async function createJobContext(backend, listingValues) {
  const [professional, owner] = await Promise.all([createProfessional(backend), createOwner(backend)]);
  return { professional, owner, listing: await createJobListing(owner, listingValues) };
}

/** Returns `{ professional, owner, listing, application }` for an application in `status`. */
export async function createApplicationContext(backend, status = 'submitted') {
  const context = await createJobContext(backend);
  const application = await createApplication(context.professional, context.listing);
  if (status === 'submitted') {
    return { ...context, application };
  }
  const actor = status === 'withdrawn' ? context.professional : context.owner;
  return { ...context, application: await setApplicationStatus(actor, application, status) };
}

export function getFutureTime(dayCount) {
  return startOfHour(addDays(new Date(), dayCount)).toISOString();
}

export function createInterviewProposal(owner, application, values) {
  const proposal = { proposedTimes: [getFutureTime(2), getFutureTime(3)], ...values };
  return getBody(owner.api.put(`/applications/${application.id}/interview`).send(proposal));
}

export function bookFirstProposedTime(professional, { id, interview }) {
  const request = professional.api.put(`/applications/${id}/interview/time`);
  return getBody(request.send({ startsAt: interview.proposedTimes[0] }));
}

/** Returns an application context whose `application.interview` is a pending proposal. */
export async function createProposalContext(backend, proposalValues) {
  const context = await createApplicationContext(backend, 'viewed');
  const application = await createInterviewProposal(context.owner, context.application, proposalValues);
  return { ...context, application };
}

/** Returns an application context whose `application.interview` is scheduled at its first proposed time. */
export async function createInterviewContext(backend, proposalValues) {
  const context = await createProposalContext(backend, proposalValues);
  return { ...context, application: await bookFirstProposedTime(context.professional, context.application) };
}
