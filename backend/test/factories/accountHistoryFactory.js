import { ALERT_JOB_NAME } from '../../src/services/alertService.js';
import { getBody } from '../support/getBody.js';
import { createAccount, AUSTIN_COORDINATES } from './accountFactory.js';
import { createApplication, createInterviewProposal, setApplicationStatus } from './applicationFactory.js';
import { createBlock, createConversation, sendMessage } from './chatFactory.js';
import { createBusiness, createJobListing, createOwner, createRentalListing } from './listingFactory.js';
import { uploadMedia } from './mediaFactory.js';
import { createReport } from './moderationFactory.js';
import { createProfessional } from './profileFactory.js';
import { createSavedListing, createSavedSearch } from './searchFactory.js';

async function scheduleInterview({ owner, professional, application, location }) {
  await setApplicationStatus(owner, application, 'shortlisted');
  const { interview } = await createInterviewProposal(owner, application, { location });
  const startsAt = interview.proposedTimes[0];
  await getBody(professional.api.put(`/applications/${application.id}/interview/time`).send({ startsAt }));
}

async function addProfile(account, name) {
  const avatar = await uploadMedia(account, { kind: 'avatar' });
  await uploadMedia(account, { kind: 'portfolio', caption: `Cut by ${name}` });
  await uploadMedia(account, { kind: 'certification', fileName: `${name}.jpg` });
  await getBody(
    account.api.put('/me/profile').send({
      ...AUSTIN_COORDINATES,
      displayName: name,
      primaryProfession: 'barber',
      bio: `I am ${name}`,
      instagramHandle: name,
      avatarMediaId: avatar.id,
      licenses: [{ type: 'Barber', issuingRegion: 'Texas', number: name }],
    }),
  );
}

async function addProfessionalHistory(professional, name) {
  const { backend } = professional;
  await createSavedSearch(professional, { locationLabel: `${name} Street` });
  const owner = await createOwner(backend);
  const listing = await createJobListing(owner);
  await backend.runJob(ALERT_JOB_NAME);
  await createSavedListing(professional, listing);

  const resume = await uploadMedia(professional, { kind: 'resume', fileName: `${name}.pdf` });
  const application = await createApplication(professional, listing, {
    note: name,
    resumeMediaId: resume.id,
  });
  await getBody(owner.api.put(`/applications/${application.id}/private-note`).send({ privateNote: name }));
  await scheduleInterview({ owner, professional, application });
  await setApplicationStatus(professional, application, 'withdrawn');

  const photo = await uploadMedia(professional, { kind: 'chat' });
  await sendMessage(professional, await createConversation(professional, listing), 'Hello', {
    mediaId: photo.id,
  });
  await createReport(professional, { targetType: 'listing', targetId: listing.id });
  await createBlock(professional, owner);
}

async function addOwnerHistory(account, name) {
  const photoMediaIds = [(await uploadMedia(account, { kind: 'business' })).id];
  const content = { description: `Run by ${name}`, photoMediaIds };
  const business = await createBusiness(account, { ...content, name, addressLabel: `1 ${name} Street` });
  const owner = { ...account, business };
  await createRentalListing(owner, { ...content, title: `Chair at ${name}`, status: 'draft' });
  const listing = await createJobListing(owner, {
    ...content,
    title: `Work with ${name}`,
    profession: 'other',
    customProfessionLabel: name,
  });

  const professional = await createProfessional(account.backend);
  await createSavedListing(professional, listing);
  const application = await createApplication(professional, listing);
  await getBody(owner.api.put(`/applications/${application.id}/private-note`).send({ privateNote: name }));
  await scheduleInterview({ owner, professional, application, location: `1 ${name} Street` });
  await sendMessage(owner, await createConversation(owner, listing, professional.id));
}

/** Returns an account that has used every feature in both roles, with `name` in every text except messages. */
export async function createAccountWithHistory(backend, { name, email }) {
  const account = await createAccount(backend, { email, role: 'pro', password: 'amber shears 42' });
  await addProfile(account, name);
  await addProfessionalHistory(account, name);
  await getBody(account.api.put('/me/role').send({ role: 'owner' }));
  await addOwnerHistory(account, name);
  return account;
}
