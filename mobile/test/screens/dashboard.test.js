import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backend, factories, setUpBackend } from '../support/backend';
import { findHeading, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

setUpBackend();

async function openPosting(status, query = '') {
  const owner = await factories.createOwner(backend);
  const listing = await factories.createListingWithStatus(owner, status);
  const { adapters } = await renderApp({ account: owner, path: `/listings/${listing.id}/manage${query}` });
  return { owner, listing, adapters };
}

describe('acceptance check 8: an active listing past its expiry, after the expiry job', () => {
  const DENVER_COORDINATES = { lat: 39.74, lng: -104.99 };
  let owner;

  beforeAll(async () => {
    owner = await factories.createOwner(backend, DENVER_COORDINATES);
    await factories.createJobListing(owner, { title: 'Current opening' });
    const listing = await factories.createJobListing(owner, { title: 'Past opening' });
    await factories.setHoursUntilExpiry(backend, listing, -1);
    await backend.runJob('expire_listings');
  });

  test('it is hidden from search', async () => {
    await renderApp({ account: await factories.createProfessional(backend, DENVER_COORDINATES) });

    await screen.findByText('Current opening');
    expect(screen.queryByText('Past opening')).toBeNull();
  });

  test('it shows Expired on the dashboard', async () => {
    await renderApp({ account: owner });

    expect(await screen.findByRole('button', { name: /Past opening/ })).toHaveTextContent(/Expired/);
  });
});

test.each(['/postings', '/listings/:id/manage'])(
  'the inquiry count at %s opens the Messages tab',
  async (route) => {
    const owner = await factories.createOwner(backend);
    const professional = await factories.createProfessional(backend);
    const listing = await factories.createRentalListing(owner);
    await factories.sendMessage(professional, await factories.createConversation(professional, listing));
    await renderApp({ account: owner });
    await findHeading('Your postings');
    act(() => router.navigate(route.replace(':id', listing.id)));

    await pressButton('1 inquiry');

    expect(await findHeading('Messages')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  },
);

describe('managing a posting', () => {
  test('an expired posting is reactivated with the default expiry', async () => {
    await openPosting('expired');
    await screen.findByText(/Reactivate it if you’re still looking, or close it/);

    await pressButton('Reactivate');
    await findHeading('Reactivate');
    await pressButton('Reactivate');

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });

  test('the link of an expiry reminder opens Extend', async () => {
    await openPosting('active', '?action=extend');

    await selectOption('90 days');
    await pressButton('Extend');

    expect(await screen.findByText('90 days left')).toBeOnTheScreen();
  });

  test('the link of an expiry reminder opens Extend on a posting that is already open', async () => {
    const { listing } = await openPosting('active');
    await screen.findByText('30 days left');

    await act(async () => router.navigate(`/listings/${listing.id}/manage?action=extend`));

    expect(screen.getByRole('heading', { name: 'Extend' })).toBeOnTheScreen();
  });

  test('Extend offers no duration that would shorten the posting', async () => {
    await openPosting('active', '?action=extend');

    await screen.findByRole('radio', { name: '30 days' });

    expect(screen.queryByRole('radio', { name: '7 days' })).toBeNull();
  });

  test('publishing a draft requests notification permission', async () => {
    const { adapters } = await openPosting('draft', '?action=publish');
    await findHeading('Publish');

    await pressButton('Publish');

    await screen.findByText('30 days left');
    expect(adapters.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('Pause is replaced by Resume', async () => {
    await openPosting('active');

    await pressButton('Pause');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('closing can leave the applications open', async () => {
    const { owner, listing } = await openPosting('active', '?action=close');
    const application = await factories.createApplication(
      await factories.createProfessional(backend),
      listing,
    );

    fireEvent(await screen.findByLabelText('Keep applications open'), 'valueChange', true);
    await pressButton('Close posting');

    await screen.findByText('Closed');
    expect((await owner.api.get(`/applications/${application.id}`)).body.status).toBe('submitted');
  });

  test('deleting a draft returns to the dashboard', async () => {
    await openPosting('draft');

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await findHeading('No postings yet')).toBeOnTheScreen();
  });

  test('Share opens the share sheet with the public link', async () => {
    const { listing, adapters } = await openPosting('active');

    await pressButton('Share');

    expect(adapters.system.shareLink).toHaveBeenCalledWith({
      message: `${listing.title} at ${listing.business.name}`,
      url: `https://chairwell.test/share/listings/${listing.id}`,
    });
  });
});

describe('businesses', () => {
  async function openBusinessPage({ business }) {
    await renderApp({
      account: await factories.createProfessional(backend),
      path: `/businesses/${business.id}`,
    });
  }

  test('the business page shows its description', async () => {
    const owner = await factories.createOwner(backend, { description: 'Six chairs on Congress.' });

    await openBusinessPage(owner);

    expect(await screen.findByText('Six chairs on Congress.')).toBeOnTheScreen();
  });

  test('the business page shows its open listings', async () => {
    const owner = await factories.createOwner(backend);
    await factories.createRentalListing(owner, { title: 'Window chair' });

    await openBusinessPage(owner);

    expect(await screen.findByText('Window chair')).toBeOnTheScreen();
  });

  test('deleting the only business returns to Business setup', async () => {
    await renderApp({
      account: await factories.createOwner(backend, { name: 'Cedar Spa' }),
      path: '/business',
    });

    await pressButton('Delete Cedar Spa');
    await pressButton('Delete');

    expect(await findHeading('Set up your business')).toBeOnTheScreen();
  });
});
