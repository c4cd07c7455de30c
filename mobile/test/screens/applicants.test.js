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

  test('a new applicant appears with experience and portfolio photos while the list is open', async () => {
    const { owner, listing } = await factories.createJobContext(backend);
    const professional = await factories.createProfessional(backend, { yearsExperience: 6 });
    await factories.uploadMedia(professional, { kind: 'portfolio' });
    await renderApp({ account: owner, path: `/listings/${listing.id}/applicants` });
    await findHeading('No applicants yet');

    await factories.createApplication(professional, listing);

    expect(await screen.findByText('Hairstylist · 6 years')).toBeOnTheScreen();
    expect(screen.getByLabelText('Portfolio photos')).toBeOnTheScreen();
  });

  test('a status chip replaces the filter from the link', async () => {
    const { owner, listing } = await factories.createApplicationContext(backend, 'offered');
    await factories.createApplication(
      await factories.createProfessional(backend, { displayName: 'Bao Le' }),
      listing,
    );
    await renderApp({ account: owner, path: '/applicants?status=waiting' });
    await screen.findByText('Bao Le');
    expect(screen.queryByText('Maya Torres')).toBeNull();

    await selectOption('Offered');

    expect(await screen.findByText('Maya Torres')).toBeOnTheScreen();
    expect(screen.queryByText('Bao Le')).toBeNull();
  });
});

describe('Applicant detail', () => {
  test('shows the note and the attached resume, not a newer one', async () => {
    const { professional, owner, listing } = await factories.createJobContext(backend);
    const resume = await factories.uploadMedia(professional, { kind: 'resume', fileName: 'attached.pdf' });
    const values = { note: 'I can start in May.', resumeMediaId: resume.id };
    const application = await factories.createApplication(professional, listing, values);
    await factories.uploadMedia(professional, { kind: 'resume', fileName: 'newer.pdf' });

    await renderApp({ account: owner, path: `/applications/${application.id}` });

    expect(await screen.findByText('attached.pdf')).toBeOnTheScreen();
    expect(screen.getByText('I can start in May.')).toBeOnTheScreen();
    expect(screen.queryByText('newer.pdf')).toBeNull();
  });

  test('shortlisting needs no confirmation and extends the timeline', async () => {
    await openApplicant();

    await pressButton('Change status');
    await pressButton('Shortlisted');

    expect(await screen.findByRole('listitem', { name: /Shortlisted/ })).toBeOnTheScreen();
  });

  test('hiring asks for confirmation, then offers to close the job', async () => {
    const context = await openApplicant();

    await pressButton('Change status');
    await pressButton('Hired');
    await pressButton('Mark as hired');
    await pressButton('Close posting');

    await screen.findByText('Posting closed');
    expect(await fetchApplication(context)).toMatchObject({ status: 'hired', listing: { status: 'closed' } });
  });

  test('a suspended applicant can be rejected, but not contacted', async () => {
    const context = await factories.createApplicationContext(backend, 'viewed');
    await backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [
      context.professional.id,
    ]);
    await openApplicant(() => context);
    await findHeading('Account unavailable');
    expect(screen.queryByRole('button', { name: /Message|Propose/ })).toBeNull();

    await pressButton('Change status');
    await pressButton('Not selected');
    await pressButton('Mark as not selected');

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
