import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { chooseLocation, selectFirstLocation } from '../support/location';
import { panMap } from '../support/map';
import { renderApp } from '../support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

setUpBackend({ hasGazetteer: true });

const ADDRESS = '1100 S Lamar Blvd, Austin, TX 78704';

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 30.2555, longitude: -97.7625, accuracy: 12 },
  });
});

async function openBusinessSetup() {
  const account = await factories.createAccount(backend, { role: 'owner' });
  const { adapters } = await renderApp({ account });
  return { account, adapters };
}

async function saveBusiness(account) {
  await fillField('Business name', 'Juniper Salon');
  await selectOption('Salon');
  await pressButton(/^(Save|Continue)$/);
  await screen.findByText('Business saved');
  return (await account.api.get('/me/businesses')).body.items[0];
}

async function requestDeviceLocation() {
  await pressButton(/^Address: /);
  await pressButton('Use my current location');
}

describe('address search', () => {
  test('the business keeps the typed address, at the centre of its ZIP code', async () => {
    const { account } = await openBusinessSetup();

    await chooseLocation('Address', ADDRESS);

    expect(await saveBusiness(account)).toMatchObject({ addressLabel: ADDRESS, lat: 30.2428, lng: -97.7658 });
  });

  test('the form shows the country of the address', async () => {
    await openBusinessSetup();

    await chooseLocation('Address', 'm5v 2t6');

    await screen.findByTestId('static-map');
    expect(screen.getByText('Canada')).toBeOnTheScreen();
  });

  test('a street alone asks for the city', async () => {
    await openBusinessSetup();

    await pressButton(/^Address: /);
    await fillField('Street, city and ZIP code', '1100 S Lamar Blvd');

    expect(await screen.findByText(/Add the city and state/)).toBeOnTheScreen();
  });
});

describe('device location', () => {
  test('the position is labelled with its city', async () => {
    await openBusinessSetup();

    await requestDeviceLocation();

    expect(await screen.findByRole('button', { name: 'Address: Austin, TX' })).toBeOnTheScreen();
  });

  test('a search fills the field after a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    await openBusinessSetup();

    await requestDeviceLocation();
    await screen.findByText(/isn’t allowed to use your location. You can search/);
    await selectFirstLocation('Huston TX');

    expect(await screen.findByRole('button', { name: 'Address: Houston, TX' })).toBeOnTheScreen();
  });

  test('a denied permission offers the system settings', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    const { adapters } = await openBusinessSetup();

    await requestDeviceLocation();
    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('an unavailable position asks for a search', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('location services are disabled'));
    await openBusinessSetup();

    await requestDeviceLocation();

    expect(await screen.findByText(/Check that location is turned on. You can search/)).toBeOnTheScreen();
  });
});

describe('moving the pin', () => {
  async function openMovePinSheet() {
    const { account } = await openBusinessSetup();
    await chooseLocation('Address', ADDRESS);
    await pressButton('Move the pin');
    return account;
  }

  test('a pan moves only the point', async () => {
    const account = await openMovePinSheet();

    await panMap({ lat: 30.25, lng: -97.75 });
    await pressButton('Use this spot');

    expect(await saveBusiness(account)).toMatchObject({ addressLabel: ADDRESS, lat: 30.25, lng: -97.75 });
  });

  test('the device location makes the point exact', async () => {
    const account = await openMovePinSheet();

    await pressButton('Use my current location');
    await screen.findByText('The pin is now at your location');

    expect(await saveBusiness(account)).toMatchObject({ addressLabel: ADDRESS, lat: 30.2555, lng: -97.7625 });
  });

  test('an approximate device location asks for precise location', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 30.27, longitude: -97.78, accuracy: 2000 },
    });
    await openMovePinSheet();

    await pressButton('Use my current location');

    expect(await screen.findByText(/only approximate. Allow precise location/)).toBeOnTheScreen();
  });

  test('a point far from the address cannot be confirmed', async () => {
    await openMovePinSheet();

    await panMap({ lat: 32.78, lng: -96.8 });

    await screen.findByText(/far from the address/);
    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });
});
