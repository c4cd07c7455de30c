import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { composeMessage, openConversation } from '../support/chat';
import { setNetworkConnected } from '../support/fakeNetInfo';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { mockPhotoSelection } from '../support/pickers';
import { renderApp, restartApp } from '../support/renderApp';

setUpBackend();

let professional;
let owner;
let listing;
let conversation;

beforeEach(async () => {
  ({ professional, owner, listing, conversation } = await factories.createInquiry(backend));
});

describe('Messages', () => {
  test('a first message adds the conversation, with its preview and unread count', async () => {
    await renderApp({ account: owner, path: '/messages' });
    await findHeading('No messages yet');

    await factories.sendMessage(professional, conversation, 'Is parking included?');

    const name = /^Maya Torres, 1 unread, Window chair for rent, Is parking included\?/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('reading a conversation clears the tab badge', async () => {
    await factories.sendNumberedMessages(owner, conversation, 2);
    await renderApp({ account: professional, path: '/(main)/(pro)/messages' });
    await screen.findByLabelText('Messages, 2 unread');

    await pressButton(/^Juniper Salon/);
    await screen.findByText('Message 1');
    await waitFor(async () => expect(await factories.getTotalUnreadCount(professional)).toBe(0));
    await pressButton('Back');

    expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
  });
});

describe('Conversation', () => {
  test('Request info opens it with a question filled in', async () => {
    await renderApp({
      account: await factories.createProfessional(backend),
      path: `/listings/${listing.id}`,
    });

    await pressButton('Request info');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/available/);
  });

  test('a sent message shows as read once the recipient reads it', async () => {
    await openConversation(professional, conversation);
    await composeMessage('Hello');
    await screen.findByText('Sent');

    await factories.markConversationRead(owner, conversation, 1);

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  describe('a photo that is queued offline before an app update moves its directory', () => {
    async function queuePhotoAndUpdateApp() {
      const { adapters } = await openConversation(professional, conversation);
      adapters.files.copyToDocuments.mockImplementation(async (uri) => `previous-container/${uri}`);
      adapters.files.resolveDocumentUri.mockImplementation((uri) => uri.replace('previous-container/', ''));
      setNetworkConnected(false);
      await mockPhotoSelection();
      await pressButton('Send a photo');
      await pressButton('Choose from your photos');
      await screen.findByText('Pending');
      await restartApp();
      return adapters;
    }

    test('is sent after reconnecting', async () => {
      await queuePhotoAndUpdateApp();

      setNetworkConnected(true);

      await waitFor(async () =>
        expect(await factories.listMessages(owner, conversation)).toMatchObject([
          { mediaId: expect.any(String) },
        ]),
      );
    });

    test('is deleted from the phone once it is sent', async () => {
      const { files } = await queuePhotoAndUpdateApp();

      setNetworkConnected(true);

      const [currentUri] = files.copyToDocuments.mock.lastCall;
      await waitFor(() => expect(files.deleteFile).toHaveBeenCalledWith(currentUri));
    });
  });

  test('an older page is added to the list', async () => {
    await factories.sendNumberedMessages(owner, conversation, 35);
    await openConversation(professional, conversation);

    await pressButton('Show earlier messages');

    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(35));
  });

  test('a message over 4,000 characters shows the limit', async () => {
    await openConversation(professional, conversation);

    await fillField('Message', 'a'.repeat(4001));

    expect(await screen.findByRole('alert')).toHaveTextContent(/4,?000 characters/);
  });

  test('a message over 4,000 characters cannot be sent', async () => {
    await openConversation(professional, conversation);

    await fillField('Message', 'a'.repeat(4001));

    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('one received message can be reported', async () => {
    const message = await factories.sendMessage(owner, conversation, 'Wire me a deposit');
    await openConversation(professional, conversation);

    await pressButton('Juniper Salon: Wire me a deposit');
    await pressButton('Report message');
    await selectOption('Scam or spam');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    const { rowCount } = await backend.pool.query('SELECT FROM reports WHERE target_id = $1', [message.id]);
    expect(rowCount).toBe(1);
  });

  test('a suspended owner has a notice in place of the composer', async () => {
    await backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [owner.id]);

    await openConversation(professional, conversation);

    expect(screen.getByText(/^This account is suspended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  describe('with a deleted owner', () => {
    beforeEach(async () => {
      await factories.sendMessage(owner, conversation, 'Rent is due on Mondays');
      await owner.api.delete('/me');
      await backend.runJob('erase_deleted_accounts');
      await renderApp({ account: professional, path: `/conversations/${conversation.id}` });
      await findHeading('Deleted account');
    });

    test('the history stays readable', async () => {
      const name = 'Deleted account: Rent is due on Mondays';

      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    });

    test('the listing reads "Removed listing"', () => {
      expect(screen.getByText('Removed listing')).toBeOnTheScreen();
    });

    test('there is no composer', () => {
      expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    });
  });
});

describe('blocks', () => {
  /** Blocks the owner from one conversation, while another with them has an unread message. */
  async function blockFromConversation() {
    const otherListing = await factories.createJobListing(owner);
    await factories.sendMessage(owner, await factories.createConversation(professional, otherListing));
    await renderApp({ account: professional, path: '/(main)/(pro)/messages' });
    await screen.findByLabelText('Messages, 1 unread');
    await pressButton(/Window chair for rent/);
    await pressButton('Report or block');
    await pressButton('Block');
    await findHeading('Block this person?');
    await pressButton('Block');
  }

  test('blocking removes the conversations', async () => {
    await blockFromConversation();

    expect(await findHeading('No messages yet')).toBeOnTheScreen();
  });

  test('blocking clears the tab badge', async () => {
    await blockFromConversation();

    expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
  });

  test('Unblock lifts the block', async () => {
    await factories.createBlock(professional, owner);
    await renderApp({ account: professional, path: '/blocked-users' });
    await screen.findByText('Juniper Salon');

    await pressButton('Unblock');

    expect(await findHeading('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
