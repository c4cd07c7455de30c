import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createServices } from '../../src/services/createServices';
import { backend, factories, setUpBackend } from '../support/backend';
import { composeMessage, openConversation } from '../support/chat';
import { findHeading, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

setUpBackend();

/** Launches the app and waits for its socket. Returns its services and the phone's notification `tray`. */
async function renderConnectedApp(options) {
  const services = await renderApp(options);
  await waitFor(() => expect(services.socketClient.isConnected()).toBe(true));
  return { ...services, tray: services.adapters.localNotifications };
}

async function findPresentedNotification(tray) {
  await waitFor(() => expect(tray.listPresented()).toHaveLength(1));
  return tray.listPresented()[0];
}

async function receiveApplication(owner) {
  return factories.createApplication(
    await factories.createProfessional(backend),
    await factories.createJobListing(owner),
  );
}

/** Runs the background task as a launch without views does. */
async function runBackgroundFetch({ adapters, apiUrl }) {
  const services = createServices({ adapters, apiUrl });
  await services.restoreState();
  await services.notificationService.presentMissedEvents();
}

describe('Inbox', () => {
  test('an empty inbox says what will appear', async () => {
    await renderApp({ account: await factories.createOwner(backend), path: '/notifications' });

    expect(await findHeading('Nothing new yet')).toBeOnTheScreen();
  });

  test('the bell opens the inbox', async () => {
    const owner = await factories.createOwner(backend);
    await factories.createWaitingReminder(owner);
    await renderApp({ account: owner });

    await pressButton('Notifications, 1 unread');

    expect(await findHeading('Notifications')).toBeOnTheScreen();
  });

  test('an expiry reminder opens Extend', async () => {
    const owner = await factories.createOwner(backend);
    const listing = await factories.createJobListing(owner);
    await factories.createInboxNotification(owner, { type: 'listing_expiring', listingId: listing.id });
    await renderApp({ account: owner, path: '/notifications' });

    await pressButton(/^Unread, Posting expires soon/);

    expect(await findHeading(/^Extend/)).toBeOnTheScreen();
  });

  test('Mark all as read removes the unread marker', async () => {
    const owner = await factories.createOwner(backend);
    await receiveApplication(owner);
    await renderApp({ account: owner, path: '/notifications' });

    await pressButton('Mark all as read');

    expect(await screen.findByLabelText(/^New applicant, Maya Torres applied/)).toBeOnTheScreen();
  });

  test('opening an application marks its notification as read', async () => {
    const owner = await factories.createOwner(backend);
    const application = await receiveApplication(owner);

    await renderApp({ account: owner, path: `/applications/${application.id}` });

    await waitFor(async () =>
      expect((await owner.api.get('/notifications/unread-count')).body.unreadCount).toBe(0),
    );
  });
});

describe('local notifications', () => {
  afterEach(() => focusManager.setFocused(undefined));

  test('launching the app does not ask for permission', async () => {
    const { tray } = await renderConnectedApp({ account: await factories.createOwner(backend) });

    expect(tray.requestPermission).not.toHaveBeenCalled();
  });

  test('only the first sent message asks for permission', async () => {
    const { professional, conversation } = await factories.createInquiry(backend);
    const { adapters } = await openConversation(professional, conversation);

    await composeMessage('First');
    await composeMessage('Second');

    expect(adapters.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a tap on a message notification opens the conversation', async () => {
    const { professional, owner, conversation } = await factories.createInquiry(backend);
    const { tray } = await renderConnectedApp({ account: owner });
    await factories.sendMessage(professional, conversation);

    tray.tapNotification(await findPresentedNotification(tray));

    await waitFor(() => expect(screen).toHavePathname(`/conversations/${conversation.id}`));
  });

  /** Closes the owner's app, and launches it by a tap on the notification of the returned application. */
  async function launchFromNotification() {
    const owner = await factories.createOwner(backend);
    const { tray } = await renderConnectedApp({ account: owner });
    const application = await receiveApplication(owner);
    const notification = await findPresentedNotification(tray);
    await cleanupAsync();
    tray.tapNotification(notification);
    await restartApp();
    return application;
  }

  test('a tap opens the application from a cold start', async () => {
    const application = await launchFromNotification();

    await waitFor(() => expect(screen).toHavePathname(`/applications/${application.id}`));
  });

  test('after a cold start from a tap, Back leads to the dashboard', async () => {
    await launchFromNotification();

    await pressButton('Back');

    await waitFor(() => expect(screen).toHavePathname('/postings'));
  });

  test("a tap on another account's notification opens nothing", async () => {
    const { tray } = await renderConnectedApp({ account: await factories.createOwner(backend) });

    await act(async () => tray.tapNotification({ target: { userId: 'other-user', path: '/notifications' } }));

    expect(screen).toHavePathname('/postings');
  });

  describe('a message that reaches the open conversation in the background', () => {
    async function receiveInBackground() {
      const { professional, owner, conversation } = await factories.createInquiry(backend);
      const services = await renderConnectedApp({
        account: owner,
        path: `/conversations/${conversation.id}`,
      });
      focusManager.setFocused(false);
      await factories.sendMessage(professional, conversation, 'Hello');
      await screen.findByText('Hello');
      return { ...services, owner };
    }

    test('raises one', async () => {
      const { tray } = await receiveInBackground();

      expect(await findPresentedNotification(tray)).toMatchObject({ body: 'Hello' });
    });

    test('stays unread', async () => {
      const { owner, queryClient } = await receiveInBackground();

      await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));

      expect(await factories.getTotalUnreadCount(owner)).toBe(1);
    });
  });

  test('a message in the open conversation raises none', async () => {
    const { professional, owner, conversation } = await factories.createInquiry(backend);
    const { tray, notificationService } = await renderConnectedApp({
      account: owner,
      path: `/conversations/${conversation.id}`,
    });

    await factories.sendMessage(professional, conversation);
    await notificationService.presentMissedEvents();

    expect(tray.presentNotification).not.toHaveBeenCalled();
  });

  test('a notification that arrives in the open inbox raises none', async () => {
    const owner = await factories.createOwner(backend);
    const { tray } = await renderConnectedApp({ account: owner, path: '/notifications' });

    await receiveApplication(owner);

    await screen.findByText('New applicant');
    expect(tray.presentNotification).not.toHaveBeenCalled();
  });

  test('a disabled category raises none', async () => {
    const owner = await factories.createOwner(backend);
    await owner.api
      .patch('/me')
      .send({ notificationSettings: { applications: { device: false, email: true } } });
    const { tray } = await renderConnectedApp({ account: owner });

    await receiveApplication(owner);

    await screen.findByLabelText('Notifications, 1 unread');
    expect(tray.presentNotification).not.toHaveBeenCalled();
  });

  test('ending the session dismisses them', async () => {
    const owner = await factories.createOwner(backend);
    const { tray, sessionService } = await renderConnectedApp({ account: owner });
    await factories.createWaitingReminder(owner);
    await findPresentedNotification(tray);

    await sessionService.endSession();

    expect(tray.listPresented()).toEqual([]);
  });

  test('the background fetch skips a notification that the inbox has displayed', async () => {
    const owner = await factories.createOwner(backend);
    await receiveApplication(owner);
    const { tray, ...services } = await renderConnectedApp({ account: owner, path: '/notifications' });
    await screen.findByText('New applicant');
    await cleanupAsync();

    await runBackgroundFetch(services);

    expect(tray.presentNotification).not.toHaveBeenCalled();
  });

  test('the background fetch presents each missed notification and message once', async () => {
    const { professional, owner, conversation } = await factories.createInquiry(backend);
    const { tray, ...services } = await renderConnectedApp({ account: owner });
    await cleanupAsync();
    await receiveApplication(owner);
    await factories.sendMessage(professional, conversation, 'Can I visit on Friday?');

    await runBackgroundFetch(services);
    await runBackgroundFetch(services);

    expect(tray.presentNotification.mock.calls.flat()).toMatchObject([
      { title: 'New applicant', body: 'Maya Torres applied for Senior hairstylist.' },
      { title: 'Maya Torres', body: 'Can I visit on Friday?' },
    ]);
  });
});
