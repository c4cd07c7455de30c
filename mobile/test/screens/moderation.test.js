import { screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

setUpBackend();

let moderator;

beforeEach(async () => {
  await backend.pool.query('DELETE FROM reports');
  moderator = await factories.createModerator(backend);
});

describe('the menu of a listing', () => {
  async function openListingMenu() {
    const context = await factories.createJobContext(backend);
    await renderApp({ account: context.professional, path: `/listings/${context.listing.id}` });
    await pressButton('Report or block');
    return context;
  }

  test('sends a report to the moderators', async () => {
    const { listing } = await openListingMenu();

    await pressButton('Report listing');
    await selectOption('Scam or spam');
    await fillField('Details (optional)', 'They ask for a fee');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect((await moderator.api.get('/moderation/reports')).body.items).toMatchObject([
      { targetId: listing.id, reason: 'scam', details: 'They ask for a fee' },
    ]);
  });

  test('requires a reason for a report', async () => {
    await openListingMenu();

    await pressButton('Report listing');
    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toHaveTextContent('This is required.');
  });

  async function confirmBlock() {
    await pressButton('Block');
    await findHeading('Block this person?');
    await pressButton('Block');
  }

  test('blocks the owner', async () => {
    const { professional, owner } = await openListingMenu();

    await confirmBlock();

    await findHeading('Find your next job');
    expect((await professional.api.get('/blocks')).body.items).toMatchObject([{ blockedId: owner.id }]);
  });

  test('leaves the listing after a block', async () => {
    await openListingMenu();

    await confirmBlock();

    expect(await findHeading('Find your next job')).toBeOnTheScreen();
  });
});

describe('moderator screens', () => {
  async function confirmAction(label) {
    await pressButton(label);
    await findHeading(label);
    await pressButton(label);
  }

  test('redirect a user without moderator access to Home', async () => {
    await renderApp({ account: await factories.createProfessional(backend), path: '/reports' });

    expect(await screen.findByRole('radio', { name: 'Rentals' })).toBeOnTheScreen();
  });

  test('show a reported message with its photo and listing', async () => {
    await factories.createMessageReportContext(backend, 'Wire the deposit today');
    await renderApp({ account: moderator, path: '/settings' });

    await pressButton('Reports');
    await pressButton('Wire the deposit today');

    expect(await screen.findByText(/in a conversation about “Window chair for rent”/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reported photo 1')).toBeOnTheScreen();
  });

  test('a dismissed report leaves the queue', async () => {
    await factories.createListingReportContext(backend);
    await renderApp({ account: moderator, path: '/reports' });
    await pressButton('Juniper Salon');

    await confirmAction('Dismiss report');
    await screen.findByText('Report dismissed');
    await pressButton('Back');

    expect(await findHeading('All caught up')).toBeOnTheScreen();
  });

  test('the owner of a removed listing can be suspended', async () => {
    const { report } = await factories.createListingReportContext(backend);
    await renderApp({ account: moderator, path: `/reports/${report.id}` });

    await confirmAction('Remove listing');
    await screen.findByText('Since removed');
    await confirmAction('Suspend account');

    expect(await screen.findByText('Suspended')).toBeOnTheScreen();
  });

  test('a reinstated account leaves the list of suspensions', async () => {
    await backend.pool.query('UPDATE users SET suspended_at = NULL');
    await factories.createSuspensionContext(moderator);
    await renderApp({ account: moderator, path: '/suspended-users' });

    await confirmAction('Reinstate account');

    expect(await findHeading('Nobody is suspended')).toBeOnTheScreen();
  });
});
