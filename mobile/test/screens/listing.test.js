import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { findHeading, pickDate, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const NEXT_YEAR = new Date().getFullYear() + 1;

setUpBackend();

let owner;
let professional;

beforeEach(async () => {
  await factories.closeAllListings(backend);
  owner = await factories.createOwner(backend, { distanceKm: 8 });
  professional = await factories.createProfessional(backend);
});

async function expectTexts(expectedTexts) {
  for (const text of expectedTexts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
}

describe('Listing detail', () => {
  test('a job shows its pay, distance and terms', async () => {
    const listing = await factories.createJobListing(owner, {
      payType: 'commission',
      payMin: 45,
      payMax: 55,
      workerClassification: 'employee',
      guaranteedWeeklyPay: 600,
      productChargePercent: 8,
      benefits: ['paid_time_off'],
    });

    await renderApp({ account: professional, path: `/listings/${listing.id}` });

    await expectTexts(['45%–55% commission', /^5 mi/, 'Employee', '$600/wk', '8%', 'Paid time off', 'Apply']);
  });

  test('a guest spot shows its rent, dates and amenities', async () => {
    const listing = await factories.createRentalListing(owner, {
      rentAmount: 90,
      rentPeriod: 'day',
      availableFrom: `${NEXT_YEAR}-06-15`,
      availableUntil: `${NEXT_YEAR}-06-20`,
      amenities: ['sterilization'],
    });

    await renderApp({ account: professional, path: `/listings/${listing.id}` });

    await expectTexts([
      '$90/day',
      `Jun 15, ${NEXT_YEAR} – Jun 20, ${NEXT_YEAR}`,
      'Sterilization',
      'Message owner',
    ]);
  });

  test('Request info fills in the dates of the Rentals filter', async () => {
    await factories.createRentalListing(owner, { title: 'Window chair' });
    await renderApp({ account: professional });
    await selectOption('Rentals');
    await pressButton('Filters');
    await pickDate('Guest spot from', `${NEXT_YEAR}-06-15`);
    await pickDate('Guest spot until', `${NEXT_YEAR}-06-17`);
    await pressButton('Apply');
    await screen.findByRole('button', { name: 'Filters · 2' });
    await pressButton(/^Window chair/);

    await pressButton('Request info');

    expect(await screen.findByDisplayValue(/My dates: Jun 15, \d+ – Jun 17/)).toBeOnTheScreen();
  });

  test('Request info omits filter dates that have passed', async () => {
    const listing = await factories.createRentalListing(owner);
    const { searchStore } = await renderApp({ account: professional, path: `/listings/${listing.id}` });
    await act(() =>
      searchStore.getState().updateSearch({ kind: 'rental', filters: { endDate: '2020-06-17' } }),
    );

    await pressButton('Request info');

    expect(await screen.findByDisplayValue(/when I could see it\.$/)).toBeOnTheScreen();
  });

  test('the owner gets Manage instead of the actions of a professional', async () => {
    const listing = await factories.createJobListing(owner);

    await renderApp({ account: owner, path: `/listings/${listing.id}` });

    expect(await screen.findByRole('button', { name: 'Manage' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Apply|Message owner|Save)/ })).toBeNull();
  });
});

describe('Saved', () => {
  test('the heart on a card saves the listing', async () => {
    await factories.createJobListing(owner, { title: 'Senior colorist' });
    await renderApp({ account: professional });

    await pressButton('Save Senior colorist');

    fireEvent.press(screen.getByText('Saved'));
    await findHeading('Saved');
    expect(await screen.findByText('Senior colorist')).toBeOnTheScreen();
  });

  test('the heart on a saved listing removes it', async () => {
    await factories.createSavedListing(
      professional,
      await factories.createJobListing(owner, { title: 'Senior colorist' }),
    );
    await renderApp({ account: professional, path: '/saved' });

    await pressButton('Remove Senior colorist from Saved');

    expect(await findHeading('Nothing saved yet')).toBeOnTheScreen();
  });

  test('a closed listing is marked as ended instead of linking to its detail', async () => {
    await factories.createSavedListing(professional, await factories.createJobListing(owner));
    await factories.closeAllListings(backend);

    await renderApp({ account: professional, path: '/saved' });

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ended/ })).toBeNull();
  });

  test('the empty state of Home saves the search', async () => {
    await renderApp({ account: professional });

    await pressButton('Alert me when one is posted');

    expect(await screen.findByRole('button', { name: 'Alert on' })).toBeOnTheScreen();
  });

  test('a saved search opens its results on Home', async () => {
    await factories.createRentalListing(owner, { title: 'Private studio', spaceType: 'studio' });
    await factories.createRentalListing(owner, { title: 'Window chair', spaceType: 'chair' });
    await factories.createSavedSearch(professional, { kind: 'rental', spaceType: 'studio' });
    await renderApp({ account: professional, path: '/saved' });
    await selectOption('Searches');

    await pressButton(/^Rentals/);

    expect(await screen.findByText('Private studio')).toBeOnTheScreen();
    expect(screen.queryByText('Window chair')).toBeNull();
  });

  test('a saved search can be deleted', async () => {
    await factories.createSavedSearch(professional);
    await renderApp({ account: professional, path: '/saved' });
    await selectOption('Searches');

    await pressButton('Delete search Jobs');

    expect(await findHeading('No saved searches')).toBeOnTheScreen();
  });
});
