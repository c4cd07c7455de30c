import { screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pickDate, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

setUpBackend();

async function openApplicant(createContext = () => factories.createApplicationContext(backend, 'viewed')) {
  const context = await createContext(backend);
  await renderApp({ account: context.owner, path: `/applications/${context.application.id}` });
  return context;
}

async function fetchApplication({ owner, application }) {
  return (await owner.api.get(`/applications/${application.id}`)).body;
}

describe('Applicants', () => {
  test('the empty list links to the postings', async () => {
    await renderApp({ account: await factories.createOwner(backend), path: '/applicants' });

    await pressButton('Go to postings');

    expect(await findHeading('Your postings')).toBeOnTheScreen();
  });

  test('a new applicant appears while the list is open', async () => {
    const { professional, owner, listing } = await factories.createJobContext(backend);
    await renderApp({ account: owner, path: `/listings/${listing.id}/applicants` });
    await findHeading('No applicants yet');

    await factories.createApplication(professional, listing);

    expect(await screen.findByText('Maya Torres')).toBeOnTheScreen();
  });

  test('a row previews the experience and portfolio of the applicant', async () => {
    const { professional, owner } = await factories.createApplicationContext(backend);
    await factories.saveProfile(professional, { yearsExperience: 6 });
    await factories.uploadMedia(professional, { kind: 'portfolio' });

    await renderApp({ account: owner, path: '/applicants' });

    expect(await screen.findByText('Hairstylist · 6 years')).toBeOnTheScreen();
    expect(screen.getByLabelText('Portfolio photos')).toBeOnTheScreen();
  });

  /** Maya Torres has an offer, and Bao Le is waiting. */
  async function openWaitingApplicants() {
    const { owner, listing } = await factories.createApplicationContext(backend, 'offered');
    await factories.createApplication(
      await factories.createProfessional(backend, { displayName: 'Bao Le' }),
      listing,
    );
    await renderApp({ account: owner, path: '/applicants?status=waiting' });
    await screen.findByText('Bao Le');
  }

  test('the status in the link filters the list', async () => {
    await openWaitingApplicants();

    expect(screen.queryByText('Maya Torres')).toBeNull();
  });

  test('a status chip replaces the filter from the link', async () => {
    await openWaitingApplicants();

    await selectOption('Offered');

    expect(await screen.findByText('Maya Torres')).toBeOnTheScreen();
    expect(screen.queryByText('Bao Le')).toBeNull();
  });
});

describe('Applicant detail', () => {
  test('shows the note', async () => {
    const { professional, owner, listing } = await factories.createJobContext(backend);
    const application = await factories.createApplication(professional, listing, {
      note: 'I can start in May.',
    });

    await renderApp({ account: owner, path: `/applications/${application.id}` });

    expect(await screen.findByText('I can start in May.')).toBeOnTheScreen();
  });

  test('shows the attached resume, not a newer one', async () => {
    const { professional, owner, listing } = await factories.createJobContext(backend);
    const resume = await factories.uploadMedia(professional, { kind: 'resume', fileName: 'attached.pdf' });
    const application = await factories.createApplication(professional, listing, {
      resumeMediaId: resume.id,
    });
    await factories.uploadMedia(professional, { kind: 'resume', fileName: 'newer.pdf' });

    await renderApp({ account: owner, path: `/applications/${application.id}` });

    expect(await screen.findByText('attached.pdf')).toBeOnTheScreen();
    expect(screen.queryByText('newer.pdf')).toBeNull();
  });

  test('shortlisting takes effect without a confirmation', async () => {
    await openApplicant();

    await pressButton('Change status');
    await pressButton('Shortlisted');

    expect(await screen.findByRole('listitem', { name: /Shortlisted/ })).toBeOnTheScreen();
  });

  async function confirmStatus(statusLabel, confirmLabel) {
    await pressButton('Change status');
    await pressButton(statusLabel);
    await pressButton(confirmLabel);
  }

  test('hiring takes effect after a confirmation', async () => {
    const context = await openApplicant();

    await confirmStatus('Hired', 'Mark as hired');

    await screen.findByRole('button', { name: 'Close posting' });
    expect((await fetchApplication(context)).status).toBe('hired');
  });

  test('hiring offers to close the job', async () => {
    const context = await openApplicant();
    await confirmStatus('Hired', 'Mark as hired');

    await pressButton('Close posting');

    await screen.findByText('Posting closed');
    expect((await fetchApplication(context)).listing.status).toBe('closed');
  });

  async function createSuspendedApplicantContext() {
    const context = await factories.createApplicationContext(backend, 'viewed');
    await backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [
      context.professional.id,
    ]);
    return context;
  }

  test('a suspended applicant cannot be contacted', async () => {
    await openApplicant(createSuspendedApplicantContext);

    await findHeading('Account unavailable');

    expect(screen.queryByRole('button', { name: /Message|Propose/ })).toBeNull();
  });

  test('a suspended applicant can be rejected', async () => {
    await openApplicant(createSuspendedApplicantContext);

    await confirmStatus('Not selected', 'Mark as not selected');

    expect(await screen.findByRole('listitem', { name: /Not selected/ })).toBeOnTheScreen();
  });

  test('saves private notes', async () => {
    const context = await openApplicant();

    await pressButton('Add notes');
    await fillField('Your notes', 'Strong fades');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit notes' });
    expect((await fetchApplication(context)).privateNote).toBe('Strong fades');
  });

  test("proposes interview times in the phone's time zone", async () => {
    const context = await openApplicant();
    const [firstDate, secondDate] = [5, 6].map((dayCount) => factories.getFutureTime(dayCount).slice(0, 10));

    await pressButton('Propose interview times');
    await pickDate('Option 1 date', firstDate);
    await pressButton('Add another time');
    await pickDate('Option 2 date', secondDate);
    await pickDate('Option 2 time', '15:30');
    await pressButton('Send times');

    await findHeading('Interview times');
    expect((await fetchApplication(context)).interview.proposedTimes).toEqual([
      new Date(`${firstDate}T10:00`).toISOString(),
      new Date(`${secondDate}T15:30`).toISOString(),
    ]);
  });

  test('cancels a booked interview after a confirmation', async () => {
    const context = await openApplicant(factories.createInterviewContext);

    await pressButton('Cancel interview');
    await findHeading('Cancel this interview?');
    await pressButton('Cancel interview');

    await screen.findByText('Interview canceled');
    expect((await fetchApplication(context)).interview).toBeNull();
  });
});
