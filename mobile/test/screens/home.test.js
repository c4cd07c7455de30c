import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { selectFirstLocation } from '../support/location';
import { startNetworkProxy } from '../support/networkProxy';
import { renderApp, restartApp } from '../support/renderApp';

setUpBackend({ hasGazetteer: true });

beforeEach(() => factories.closeAllListings(backend));

async function publishJob(title, { distanceKm, ...values } = {}) {
  return factories.createJobListing(await factories.createOwner(backend, { distanceKm }), {
    title,
    ...values,
  });
}

async function renderHome({ radiusKm = 25, apiUrl } = {}) {
  const account = await factories.createProfessional(backend, { radiusKm });
  await account.api.patch('/me').send({ unit: 'km' });
  await renderApp({ account, apiUrl });
}

async function selectRadius(label) {
  await pressButton(/^Distance: \d+ km/);
  await selectOption(label);
}

async function applyFilter(optionName) {
  await pressButton('Filters');
  await selectOption(optionName);
  await pressButton('Apply');
  await screen.findByRole('button', { name: 'Filters · 1' });
}

describe('acceptance check 2: a job 8 km away', () => {
  test('is listed with a radius of 10 km', async () => {
    await publishJob('Senior colorist', { distanceKm: 8 });
    await renderHome({ radiusKm: 5 });

    await selectRadius('10 km');

    expect(await screen.findByRole('button', { name: /^Senior colorist/ })).toHaveTextContent(/8 km · Today/);
  });

  test('is not listed with a radius of 5 km', async () => {
    await publishJob('Senior colorist', { distanceKm: 8 });
    await renderHome({ radiusKm: 10 });

    await selectRadius('5 km');

    expect(await findHeading('No jobs within 5 km')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: the employment type filter', () => {
  test('Booth rent leaves only listings of that type', async () => {
    await publishJob('Booth for a barber', { employmentType: 'booth_rent' });
    await publishJob('Full-time stylist', { employmentType: 'full_time' });
    await renderHome();

    await applyFilter('Booth rent');

    expect(await screen.findByText('Booth for a barber')).toBeOnTheScreen();
    expect(screen.queryByText('Full-time stylist')).toBeNull();
  });
});

describe('Filters', () => {
  test('Reset lists every job again', async () => {
    await publishJob('Full-time stylist', { employmentType: 'full_time' });
    await renderHome();
    await applyFilter('Booth rent');

    await pressButton('Filters · 1');
    await pressButton('Reset');

    expect(await screen.findByText('Full-time stylist')).toBeOnTheScreen();
  });

  test('a job filter does not restrict Rentals', async () => {
    await factories.createRentalListing(await factories.createOwner(backend), { title: 'Window chair' });
    await renderHome();
    await applyFilter('Booth rent');

    await selectOption('Rentals');

    expect(await screen.findByText('Window chair')).toBeOnTheScreen();
  });

  test('a minimum pay hides jobs that pay less', async () => {
    await publishJob('Junior stylist', { payType: 'hourly', payMin: 15, payMax: 22 });
    await publishJob('Master stylist', { payType: 'hourly', payMin: 20, payMax: 30 });
    await renderHome();

    await pressButton('Filters');
    await selectOption('Hourly');
    await fillField('Minimum per hour', '$22,50');
    await pressButton('Apply');

    await screen.findByRole('button', { name: 'Filters · 2' });
    expect(await screen.findByText('Master stylist')).toBeOnTheScreen();
    expect(screen.queryByText('Junior stylist')).toBeNull();
  });
});

describe('Home', () => {
  test('the empty state widens the radius', async () => {
    await publishJob('Senior colorist', { distanceKm: 8 });
    await renderHome({ radiusKm: 5 });

    await pressButton('Widen to 10 km');

    expect(await screen.findByText('Senior colorist')).toBeOnTheScreen();
  });

  test('a keyword narrows the results', async () => {
    await publishJob('Fades and shaves', { profession: 'barber' });
    await publishJob('Senior colorist', { profession: 'colorist' });
    await renderHome();
    await screen.findByText('Senior colorist');

    await fillField('Search listings', 'barbero');

    await waitFor(() => expect(screen.queryAllByText('Senior colorist').length).toBe(0));
    expect(await screen.findByText('Fades and shaves')).toBeOnTheScreen();
  });

  test('a searched location becomes the origin', async () => {
    const dallasOwner = await factories.createOwner(backend, { lat: 32.78, lng: -96.8 });
    await factories.createJobListing(dallasOwner, { title: 'Deep Ellum barber' });
    await renderHome();

    await pressButton(/^Search near: /);
    await selectFirstLocation('Dallas, TX');

    expect(await screen.findByText('Deep Ellum barber')).toBeOnTheScreen();
  });

  test('Rentals links to booth-rent jobs', async () => {
    await renderHome();
    await selectOption('Rentals');

    await pressButton('See booth-rent jobs nearby');

    await pressButton('Filters · 1');
    expect(await screen.findByRole('checkbox', { name: 'Booth rent' })).toBeChecked();
  });

  test('a relaunch shows cached results although no request can be answered', async () => {
    await publishJob('Senior colorist');
    const proxy = await startNetworkProxy(backend.url);
    await renderHome({ apiUrl: proxy.url });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('chairwell.queries')).toContain('Senior colorist'),
    );
    await proxy.stop();

    await restartApp();

    expect(await screen.findByText('Senior colorist')).toBeOnTheScreen();
  });
});
