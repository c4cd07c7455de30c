import { act, screen, waitFor } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { setNetworkConnected } from '../support/fakeNetInfo';
import { findHeading, pressButton, selectOption } from '../support/interactions';
import { findMap, panMap } from '../support/map';
import { renderApp } from '../support/renderApp';

setUpBackend();

afterEach(() => factories.closeAllListings(backend));

async function createHourlyJob({ distanceKm = 0, ...values } = {}) {
  const owner = await factories.createOwner(backend, { distanceKm });
  return factories.createJobListing(owner, { payType: 'hourly', payMin: 25, ...values });
}

async function openMap() {
  const account = await factories.createProfessional(backend, { radiusKm: 40 });
  const services = await renderApp({ account });
  await pressButton('Show map');
  return services;
}

function findPin(name) {
  return screen.findByRole('button', { name });
}

test('a job’s pin is labelled with its pay', async () => {
  await createHourlyJob({ payMin: 32 });

  await openMap();

  expect(await findPin(/^Job, /)).toHaveTextContent(/^\$32/);
});

test('the Rentals tab shows a pin labelled with the rent', async () => {
  await factories.createRentalListing(await factories.createOwner(backend), { rentAmount: 250 });
  await openMap();

  await selectOption('Rentals');

  expect(await findPin(/^Rental, /)).toHaveTextContent(/^\$250/);
});

test('the circle has the origin and the radius of the search', async () => {
  await openMap();

  expect((await findMap()).props.circle).toMatchObject({
    ...factories.AUSTIN_COORDINATES,
    radiusKm: expect.closeTo(40, 0),
  });
});

test('the card of a selected pin opens the listing', async () => {
  const listing = await createHourlyJob({ title: 'Balayage specialist' });
  await openMap();

  await pressButton(/^Job, /);
  await pressButton(/^Balayage specialist/);

  await waitFor(() => expect(screen).toHavePathname(`/listings/${listing.id}`));
});

test('a cluster zooms in until its pins separate', async () => {
  await createHourlyJob({ distanceKm: 1 });
  await createHourlyJob({ distanceKm: 4 });
  await createHourlyJob({ distanceKm: 38, payMin: 40 });
  await openMap();

  await pressButton('2 jobs');

  expect(await screen.findAllByRole('button', { name: /^Job, .*\$25/ })).toHaveLength(2);
});

test('"Show all" zooms out to a job beyond the first view', async () => {
  const listing = await createHourlyJob();
  const latOffsets = [0.01, 0.02, 0.03, 0.04, 0.05];
  await factories.insertListingCopies(
    backend,
    listing,
    latOffsets.map((offset) => ({ lat: listing.lat + offset })),
  );
  await createHourlyJob({ distanceKm: 38, payMin: 40 });
  await openMap();

  await pressButton('Show all (7)');

  expect(await screen.findByText('$40/hr')).toBeOnTheScreen();
});

test('a pin on the origin replaces the origin marker', async () => {
  await createHourlyJob({ distanceKm: 0 });

  await openMap();

  await findPin(/^Job, /);
  expect(screen.queryByLabelText('Search location')).toBeNull();
});

test('listings on one point open as a list', async () => {
  await createHourlyJob({ title: 'Senior colorist' });
  await createHourlyJob({ title: 'Weekend barber' });
  await openMap();

  await pressButton('2 jobs');

  await findHeading('2 jobs here');
  expect(await screen.findByText('Senior colorist')).toBeOnTheScreen();
  expect(await screen.findByText('Weekend barber')).toBeOnTheScreen();
});

test('"Search this area" is not offered before a pan', async () => {
  await openMap();

  await screen.findByText(/^No jobs here/);

  expect(screen.queryByText('Search this area')).toBeNull();
});

test('"Search this area" finds a job outside the first radius', async () => {
  const listing = await createHourlyJob({ distanceKm: 100 });
  await openMap();

  await panMap(listing);
  await pressButton('Search this area');

  expect(await findPin(/^Job, /)).toBeOnTheScreen();
});

test('the map says when it shows only the nearest pins', async () => {
  const listing = await createHourlyJob();
  await factories.insertListingCopies(backend, listing, Array(500).fill({}));

  await openMap();

  expect(await findPin('500 jobs')).toHaveTextContent(/\+499$/);
  expect(screen.getByText(/^Showing the nearest 500/)).toBeOnTheScreen();
});

test('the dark theme selects the dark tiles', async () => {
  const { settingsStore } = await openMap();

  await act(() => settingsStore.setState({ theme: 'dark' }));

  expect((await findMap()).props.tileSet).toMatchObject({
    id: 'v1-dark',
    urlTemplate: `${backend.url}/tiles/v1/dark/{z}/{x}/{y}.png`,
  });
});

test('offline, the map shows the cached pins', async () => {
  await createHourlyJob();
  await openMap();
  await findPin(/^Job, /);
  await pressButton('Show list');

  setNetworkConnected(false);
  await pressButton('Show map');

  expect(await findPin(/^Job, /)).toBeOnTheScreen();
});

test('the detail shows a small map centred on the listing', async () => {
  const { id, lat, lng } = await createHourlyJob({ distanceKm: 8 });

  await renderApp({ account: await factories.createProfessional(backend), path: `/listings/${id}` });

  expect((await screen.findByTestId('static-map')).props.initialRegion).toMatchObject({ lat, lng });
});
