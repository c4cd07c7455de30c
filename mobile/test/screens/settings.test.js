import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { colorSchemes } from '../../src/theme';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { startNetworkProxy } from '../support/networkProxy';
import { renderApp, restartApp } from '../support/renderApp';

setUpBackend();

async function changePreference(label, optionName) {
  await pressButton(label);
  await selectOption(optionName);
}

function waitForSavedUser(account, expectedValues) {
  return waitFor(async () => expect((await account.api.get('/me')).body).toMatchObject(expectedValues));
}

describe('acceptance check 11: dark theme and Spanish', () => {
  beforeEach(async () => {
    await renderApp({ account: await factories.createProfessional(backend), path: '/profile' });
    await pressButton('Settings');
    await changePreference('Theme', 'Dark');
    await changePreference('Language', 'Español');
  });

  test('Settings redraws without a restart', async () => {
    expect(await findHeading('Ajustes')).toHaveStyle({ color: colorSchemes.dark.onSurface });
  });

  test('the screen below Settings redraws without a restart', async () => {
    await pressButton('Atrás');

    expect(await findHeading('Perfil')).toHaveStyle({ color: colorSchemes.dark.onSurface });
  });
});

describe('acceptance check 12: deleting the account', () => {
  async function submitDeletion(account, confirmation) {
    await renderApp({ account, path: '/settings' });
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  test('signs the user out', async () => {
    await submitDeletion(await factories.createProfessional(backend), 'DELETE');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('removes the listings from search', async () => {
    const { professional, owner } = await factories.createJobContext(backend, { title: 'Balayage expert' });
    await factories.createJobContext(backend, { title: 'Weekend barber' });

    await submitDeletion(owner, 'DELETE');
    await screen.findByRole('button', { name: 'Sign in' });

    await renderApp({ account: professional, path: '/home' });
    expect(await screen.findByText('Weekend barber')).toBeOnTheScreen();
    expect(screen.queryByText('Balayage expert')).toBeNull();
  });

  test('leaves the conversation readable to the other party', async () => {
    const { professional, owner, conversation } = await factories.createInquiry(backend);
    await factories.sendMessage(owner, conversation, 'Come by on Monday');
    await owner.api.delete('/me');
    await backend.runJob('erase_deleted_accounts');

    await renderApp({ account: professional, path: `/conversations/${conversation.id}` });

    expect(await screen.findByText('Come by on Monday')).toBeOnTheScreen();
    expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  });

  test('requires typing DELETE', async () => {
    const account = await factories.createProfessional(backend);

    await submitDeletion(account, 'yes');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type DELETE, in capital letters.');
    expect((await account.api.get('/me')).status).toBe(200);
  });
});

describe('preferences', () => {
  let proxy;
  beforeEach(async () => {
    proxy = await startNetworkProxy(backend.url);
  });
  afterEach(() => proxy.stop());

  async function changeUnitOffline() {
    const account = await factories.createProfessional(backend);
    await renderApp({ account, path: '/settings', apiUrl: proxy.url });
    proxy.disconnect();
    await changePreference('Distance unit', 'Kilometers');
    return account;
  }

  test('a change made offline survives a restart', async () => {
    await changeUnitOffline();

    await restartApp({ path: '/settings' });

    expect(await screen.findByText('Kilometers')).toBeOnTheScreen();
  });

  test('a change made offline before a restart is saved after reconnecting', async () => {
    const account = await changeUnitOffline();
    await restartApp({ path: '/settings' });

    proxy.reconnect();

    await waitForSavedUser(account, { unit: 'km' });
  });

  test('the language of the account applies on another phone', async () => {
    const account = await factories.createProfessional(backend);
    await account.api.patch('/me').send({ locale: 'vi' });

    await renderApp({ account, path: '/settings' });

    expect(await findHeading('Cài đặt')).toBeOnTheScreen();
  });

  test('two notification switches in quick succession are both saved', async () => {
    const account = await factories.createProfessional(backend);
    await renderApp({ account, path: '/settings/notifications' });

    fireEvent(await screen.findByLabelText('Messages, By email'), 'valueChange', false);
    fireEvent(await screen.findByLabelText('Applications, On your phone'), 'valueChange', false);

    await waitForSavedUser(account, {
      notificationSettings: {
        messages: { device: true, email: false },
        applications: { device: false, email: true },
      },
    });
  });
});

describe('Turn on notifications', () => {
  async function openWithoutPermission() {
    const { adapters } = await renderApp({
      account: await factories.createProfessional(backend),
      path: '/settings',
    });
    adapters.localNotifications.hasPermission.mockResolvedValue(false);
    await pressButton('Notifications');
    await screen.findByText('Notifications are off on this phone');
    return adapters;
  }

  test('disappears once the permission is granted', async () => {
    const { localNotifications } = await openWithoutPermission();
    localNotifications.requestPermission.mockResolvedValue(true);
    localNotifications.hasPermission.mockResolvedValue(true);

    await pressButton('Turn on notifications');

    await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
  });

  test('opens the system settings when the permission is denied', async () => {
    const { localNotifications, system } = await openWithoutPermission();
    localNotifications.requestPermission.mockResolvedValue(false);

    await pressButton('Turn on notifications');

    await waitFor(() => expect(system.openSettings).toHaveBeenCalled());
  });
});

describe('role switch', () => {
  async function requestRoleSwitch(account, path) {
    await renderApp({ account, path });
    await pressButton('Settings');
    await pressButton('Switch role');
    await pressButton('Switch');
  }

  test('opens the setup of a new role', async () => {
    await requestRoleSwitch(await factories.createProfessional(backend), '/profile');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  test('opens the tabs of a role that is already set up', async () => {
    const account = await factories.createProfessional(backend);
    await account.api.put('/me/role').send({ role: 'owner' });
    await factories.createBusiness(account);

    await requestRoleSwitch(account, '/business');

    expect(await screen.findByRole('radio', { name: 'Rentals' })).toBeOnTheScreen();
  });

  test('says what blocks it', async () => {
    const { owner } = await factories.createApplicationContext(backend);

    await requestRoleSwitch(owner, '/business');

    expect(await screen.findByText('1 active or paused posting')).toBeOnTheScreen();
    expect(screen.getByText('1 active application')).toBeOnTheScreen();
  });

  test('links to the postings that block it', async () => {
    const { owner, listing } = await factories.createJobContext(backend);
    await requestRoleSwitch(owner, '/business');

    await pressButton('Go to Postings');

    expect(await screen.findByText(listing.title)).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  test.each([
    ['amber shears 42', 'Password saved.'],
    ['incorrect', 'That isn’t your current password.'],
  ])('the current password "%s" shows "%s"', async (currentPassword, expectedMessage) => {
    const account = await factories.createProfessional(backend);
    await account.api.put('/me/password').send({ password: 'amber shears 42' });
    await renderApp({ account, path: '/settings' });
    await pressButton('Change password');

    await fillField('Current password', currentPassword);
    await fillField('New password', 'navy clippers 77');
    await pressButton('Save password');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Download my data', () => {
  test('shares the archive of the account', async () => {
    const account = await factories.createProfessional(backend);
    const { adapters } = await renderApp({ account, path: '/settings' });

    await pressButton('Download my data');

    await waitFor(() =>
      expect(adapters.files.shareRemoteFile).toHaveBeenCalledWith({
        url: `${backend.url}/me/export`,
        headers: { Authorization: `Bearer ${account.token}` },
        fileName: 'chairwell-data.zip',
        mimeType: 'application/zip',
      }),
    );
  });

  test('disables Delete my account while the download runs', async () => {
    const account = await factories.createProfessional(backend);
    const { adapters } = await renderApp({ account, path: '/settings/delete-account' });
    adapters.files.shareRemoteFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Download my data');

    await screen.findByText('Preparing your file…');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});

test('About shows the support address of the server', async () => {
  await renderApp({ account: await factories.createProfessional(backend), path: '/settings' });

  await pressButton('About and contact');

  expect(await screen.findByText('support@chairwell.test')).toBeOnTheScreen();
});

test('Sign out returns to Welcome after a confirmation', async () => {
  await renderApp({ account: await factories.createProfessional(backend), path: '/settings' });

  await pressButton('Sign out');
  await findHeading('Sign out of Chairwell?');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Welcome links to the privacy policy', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp();

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  expect(Linking.openURL).toHaveBeenCalledWith(`${backend.url}/privacy?locale=en`);
});
