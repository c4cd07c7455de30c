import {
  createApplication,
  createInterviewProposal,
  setApplicationStatus,
} from '@chairwell/backend/test/factories/applicationFactory.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { addDays } from 'date-fns/addDays';

// One history for each final status, starting with "interview" and "submitted".
const STATUS_HISTORIES = [
  ['viewed', 'shortlisted', 'interview'],
  [],
  ['viewed', 'shortlisted'],
  ['viewed'],
  ['viewed', 'interview', 'offered'],
  ['viewed', 'rejected'],
  ['withdrawn'],
  ['viewed', 'offered', 'hired'],
];

const NOTES = [
  'I’ve followed your work for a while and would love to come in and meet the team.',
  'I can start in two weeks, and most of my clients would come with me.',
  '',
];

/** Returns late morning in Austin, `dayCount` days from now. */
function getInterviewTime(dayCount) {
  return `${addDays(new Date(), dayCount).toISOString().slice(0, 10)}T16:00:00.000Z`;
}

async function seedApplication(professional, listing, index) {
  const { items: resumes } = await getBody(professional.api.get('/me/media?kind=resume'));
  const application = await createApplication(professional, listing, {
    note: NOTES[index % NOTES.length],
    resumeMediaId: resumes[0].id,
  });
  const statuses = STATUS_HISTORIES[index];
  for (const status of statuses) {
    await setApplicationStatus(status === 'withdrawn' ? professional : listing.owner, application, status);
  }
  if (statuses.at(-1) === 'interview') {
    await createInterviewProposal(listing.owner, application, {
      proposedTimes: [3, 4, 6].map(getInterviewTime),
      location: listing.business.addressLabel,
    });
  }
}

/** Gives the test professional, and the test owner's first job, an application in every status. */
export async function seedApplications({ professionals, listings }) {
  const hairJobs = listings.filter(
    ({ kind, profession }) => kind === 'job' && ['hairstylist', 'colorist'].includes(profession),
  );
  const [firstJob] = hairJobs;
  const otherOwnersJobs = hairJobs.filter((job) => job.owner !== firstJob.owner);

  await seedApplication(professionals[0], firstJob, 0);
  for (let index = 1; index < STATUS_HISTORIES.length; index++) {
    await seedApplication(professionals[index], firstJob, index);
    await seedApplication(professionals[0], otherOwnersJobs[index - 1], index);
  }
  for (const professional of professionals.slice(STATUS_HISTORIES.length)) {
    const job = listings.find(
      ({ kind, profession }) => kind === 'job' && profession === professional.profile.primaryProfession,
    );
    await seedApplication(professional, job, 1);
  }
}
