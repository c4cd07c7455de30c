import { fireEvent, screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton } from '../support/interactions';
import { mockPdfSelection } from '../support/pickers';
import { renderApp } from '../support/renderApp';

setUpBackend();

function openJob({ professional, listing }) {
  return renderApp({ account: professional, path: `/listings/${listing.id}` });
}

async function fetchReceivedApplications(owner) {
  return (await owner.api.get('/me/applications')).body.items;
}

async function submitApplication() {
  await pressButton('Apply');
  await pressButton('Submit application');
}

describe('acceptance check 4: applying to an active job', () => {
  test('three taps from Home set the status Submitted', async () => {
    const { professional } = await factories.createJobContext(backend, { title: 'Balayage specialist' });
    await renderApp({ account: professional });

    await pressButton(/^Balayage specialist/);
    await submitApplication();

    expect(await screen.findByRole('button', { name: 'Submitted' })).toBeOnTheScreen();
  });

  test('a toast confirms it', async () => {
    await openJob(await factories.createJobContext(backend));

    await submitApplication();

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
  });

  test('the application appears in My applications', async () => {
    const { professional } = await factories.createJobContext(backend, { title: 'Curl specialist' });
    await renderApp({ account: professional, path: '/applications' });
    await pressButton('Browse jobs');
    await pressButton(/^Curl specialist/);

    await submitApplication();
    await screen.findByText('Application sent');
    await pressButton('Back');
    fireEvent.press(await screen.findByLabelText('Applications'));

    expect(await findHeading('Submitted')).toBeOnTheScreen();
    expect(screen.getByText('Curl specialist')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: applying to the same job again', () => {
  test('the button shows the status', async () => {
    await openJob(await factories.createApplicationContext(backend, 'shortlisted'));

    expect(await screen.findByRole('button', { name: 'Shortlisted' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });

  test('no second application is created after applying on another phone', async () => {
    const context = await factories.createJobContext(backend);
    await openJob(context);
    await pressButton('Apply');
    await factories.createApplication(context.professional, context.listing);

    await pressButton('Submit application');

    await screen.findByText('Application sent');
    expect(await fetchReceivedApplications(context.owner)).toHaveLength(1);
  });
});

describe('acceptance check 6: an owner opens the applicant', () => {
  test("the status becomes Viewed in the professional's open app", async () => {
    const { professional, owner, application } = await factories.createApplicationContext(backend);
    await renderApp({ account: professional, path: '/applications' });
    await findHeading('Submitted');

    await owner.api.post(`/applications/${application.id}/view`);

    expect(await findHeading('Viewed')).toBeOnTheScreen();
  });

  test('opening Applicant detail sets the status', async () => {
    const { owner } = await factories.createApplicationContext(backend);
    await renderApp({ account: owner, path: '/applicants' });

    await pressButton(/Maya Torres/);

    await screen.findByRole('listitem', { name: /Viewed/ });
    expect(await fetchReceivedApplications(owner)).toMatchObject([{ status: 'viewed' }]);
  });
});

describe('the apply sheet', () => {
  test('sends the note and the current resume', async () => {
    const context = await factories.createJobContext(backend);
    const resume = await factories.uploadMedia(context.professional, { kind: 'resume' });
    await openJob(context);
    await pressButton('Apply');

    await fillField('Note (optional)', 'I can start in May.');
    await pressButton('Submit application');

    await screen.findByText('Application sent');
    expect(await fetchReceivedApplications(context.owner)).toMatchObject([
      { note: 'I can start in May.', resumeMediaId: resume.id },
    ]);
  });

  test('requests notification permission after it is sent', async () => {
    const { adapters } = await openJob(await factories.createJobContext(backend));

    await submitApplication();

    await screen.findByText('Application sent');
    expect(adapters.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('attaches the resume although it failed to load with the job', async () => {
    const context = await factories.createJobContext(backend, { title: 'Extension specialist' });
    const resume = await factories.uploadMedia(context.professional, { kind: 'resume' });
    const { api } = await renderApp({ account: context.professional });
    const interceptorId = api.interceptors.request.use((config) =>
      config.url === '/me/media' ? { ...config, url: '/unknown' } : config,
    );
    await pressButton(/^Extension specialist/);
    await screen.findByRole('button', { name: 'Apply', disabled: false });
    api.interceptors.request.eject(interceptorId);

    await submitApplication();

    await screen.findByText('Application sent');
    expect(await fetchReceivedApplications(context.owner)).toMatchObject([{ resumeMediaId: resume.id }]);
  });

  test('asks for a resume when the job requires one', async () => {
    await openJob(await factories.createJobContext(backend, { resumeRequired: true }));

    await submitApplication();

    expect(await screen.findByText('This job asks for a resume.')).toBeOnTheScreen();
  });

  test('attaches a resume that is uploaded in the sheet', async () => {
    const context = await factories.createJobContext(backend, { resumeRequired: true });
    await mockPdfSelection({ name: 'maya.pdf' });
    await openJob(context);
    await pressButton('Apply');

    await pressButton('Upload resume (PDF)');
    await screen.findByRole('button', { name: 'Replace resume' });
    await pressButton('Submit application');

    await screen.findByText('Application sent');
    expect(await fetchReceivedApplications(context.owner)).toMatchObject([
      { resumeMediaId: expect.any(String) },
    ]);
  });

  test('asks before discarding a note', async () => {
    await openJob(await factories.createJobContext(backend));
    await pressButton('Apply');
    await fillField('Note (optional)', 'I can start in May.');

    await pressButton('Close');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('My applications', () => {
  test.each([
    ['View job', () => screen.findByRole('button', { name: 'Submitted' })],
    ['Message', () => screen.findByRole('button', { name: 'Send' })],
    ['Senior hairstylist', () => findHeading('Timeline')],
  ])('"%s" in a row opens its screen', async (buttonName, findExpectedElement) => {
    const { professional } = await factories.createApplicationContext(backend);
    await renderApp({ account: professional, path: '/applications' });

    await pressButton(buttonName);

    expect(await findExpectedElement()).toBeOnTheScreen();
    expect(screen.queryByText('My applications')).toBeNull();
  });

  test('withdrawing after a confirmation closes the application', async () => {
    const { professional } = await factories.createApplicationContext(backend, 'offered');
    await renderApp({ account: professional, path: '/applications' });

    await pressButton('Withdraw');
    await pressButton('Withdraw application');

    expect(await findHeading('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test('the job of a deleted owner reads "Removed listing" and "Deleted account"', async () => {
    const { professional, owner } = await factories.createApplicationContext(backend);
    await owner.api.delete('/me');
    await backend.runJob('erase_deleted_accounts');

    await renderApp({ account: professional, path: '/applications' });

    expect(await screen.findByText('Removed listing')).toBeOnTheScreen();
    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  });

  test("a proposed interview time is also shown in the business's time zone", async () => {
    const proposedTimes = [`${factories.getFutureTime(5).slice(0, 10)}T21:00:00.000Z`];
    const { professional, listing, application } = await factories.createProposalContext(backend, {
      proposedTimes,
    });
    await backend.pool.query(`UPDATE listings SET time_zone = 'Pacific/Niue' WHERE id = $1`, [listing.id]);

    await renderApp({ account: professional, path: `/applications/${application.id}` });

    expect(await screen.findByRole('radio', { name: /10:00\sAM at the business/ })).toBeOnTheScreen();
  });

  test('the professional books an interview time', async () => {
    const { professional, owner, application } = await factories.createProposalContext(backend);
    await renderApp({ account: professional, path: '/applications' });
    await pressButton(/Pick your interview time/);
    const [, secondOption] = await screen.findAllByRole('radio');

    fireEvent.press(secondOption);
    await pressButton('Confirm time');

    await findHeading('Interview booked');
    expect(await fetchReceivedApplications(owner)).toMatchObject([
      { interview: { startsAt: application.interview.proposedTimes[1] } },
    ]);
  });
});

test('Job detail shows the response rate and time of a business with five applications', async () => {
  const context = await factories.createJobContext(backend);
  for (const status of ['shortlisted', 'offered', 'hired', 'rejected', 'viewed']) {
    const application = await factories.createApplication(
      await factories.createProfessional(backend),
      context.listing,
    );
    await factories.setApplicationStatus(context.owner, application, status);
  }
  await backend.pool.query(
    `UPDATE applications SET created_at = now() - interval '80 hours' WHERE owner_id = $1`,
    [context.owner.id],
  );

  await openJob(context);

  expect(await screen.findByText('Responds to 80% of applicants')).toBeOnTheScreen();
  expect(screen.getByText('Usually responds within 4 days')).toBeOnTheScreen();
});
