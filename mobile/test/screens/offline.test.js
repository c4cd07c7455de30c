import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, findHeading, pressButton } from '../support/interactions';
import { startNetworkProxy } from '../support/networkProxy';
import { renderApp, restartApp } from '../support/renderApp';

const SHORT_TIMEOUT_MS = 500;

let fakeApi, factories, proxy, professional, owner, job;

beforeEach(async () => {
  ({ fakeApi, factories } = await globalThis.startFakeApi());
  proxy = await startNetworkProxy(fakeApi.url);
  professional = await factories.signUpProfessional(fakeApi);
  owner = await factories.signUpOwner(fakeApi);
  job = await factories.createJobListing(owner, { description: 'Four days a week.' });
});

afterEach(() => Promise.all([proxy.stop(), fakeApi.stop()]));

function renderScreen(account, path) {
  return renderApp({ account, path, apiUrl: proxy.url });
}

async function renderDraftEditor() {
  const draft = await factories.createJobListing(owner, { status: 'draft' });
  await renderScreen(owner, `/listings/${draft.id}/edit`);
  return draft;
}

async function writeApplicationNote(note) {
  const services = await renderScreen(professional, `/listings/${job.id}`);
  await pressButton('Apply');
  await fillField('Note (optional)', note);
  return services;
}

function waitUntilCached(text) {
  return waitFor(async () => expect(await AsyncStorage.getItem('chairwell.queries')).toContain(text));
}

describe('a failed request', () => {
  describe('a 500 on Publish', () => {
    beforeEach(async () => {
      const draft = await renderDraftEditor();
      await fillField('Title', 'Weekend colorist');
      fakeApi.failNextRequest(`PUT /listings/${draft.id}`, 500);
      await pressButton('Publish');
    });

    test('shows a toast', async () => {
      expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    });

    test('keeps the form', async () => {
      await screen.findByText(/Something went wrong/);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Weekend colorist');
    });
  });

  describe('a timeout on Apply', () => {
    beforeEach(async () => {
      const { api } = await writeApplicationNote('I can start on Monday.');
      api.defaults.timeout = SHORT_TIMEOUT_MS;
      fakeApi.failNextRequest(`POST /listings/${job.id}/applications`, 'timeout');
      await pressButton('Submit application');
    });

    test('shows a toast', async () => {
      expect(await screen.findByText(/We can’t reach Chairwell/)).toBeOnTheScreen();
    });

    test('keeps the note', async () => {
      await screen.findByText(/We can’t reach Chairwell/);

      expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('I can start on Monday.');
    });
  });

  test('submitting again after a 503 sends the same note', async () => {
    await writeApplicationNote('I can start on Monday.');
    fakeApi.failNextRequest(`POST /listings/${job.id}/applications`, 503);
    await pressButton('Submit application');
    await screen.findByText(/Something went wrong/);

    await pressButton('Submit application');

    await screen.findByText('Application sent');
    const response = await owner.api.get('/me/applications');
    expect(response.body.items).toMatchObject([{ note: 'I can start on Monday.' }]);
  });

  test('Try again loads the screen after an unreachable server at launch', async () => {
    await renderScreen(professional);
    proxy.setAvailable(false);
    await restartApp({ path: `/listings/${job.id}` });
    await screen.findByText(/We can’t reach Chairwell/);
    proxy.setAvailable(true);

    await pressButton('Try again');

    expect(await screen.findByText('Four days a week.')).toBeOnTheScreen();
  });
});

describe('an offline cold start', () => {
  test('the list and an opened detail show under the Offline banner', async () => {
    await renderScreen(professional);
    await pressButton(/^Senior hairstylist/);
    await waitUntilCached(`/listings/${job.id}`);
    proxy.disconnect();

    await restartApp();
    await pressButton(/^Senior hairstylist/);

    expect(await screen.findByText('Four days a week.')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test("an owner's postings show under the Offline banner", async () => {
    await renderScreen(owner);
    await waitUntilCached(job.id);
    proxy.disconnect();

    await restartApp();

    expect(await screen.findByText('Senior hairstylist')).toBeOnTheScreen();
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('a detail that was never opened loads when the connection returns', async () => {
    await renderScreen(professional);
    proxy.disconnect();
    await restartApp({ path: `/listings/${job.id}` });
    await findHeading('You’re offline');

    proxy.reconnect();

    expect(await screen.findByText('Four days a week.')).toBeOnTheScreen();
  });
});

describe('while offline', () => {
  test.each([
    ['Apply', () => renderScreen(professional, `/listings/${job.id}`)],
    ['Publish', renderDraftEditor],
  ])('%s is disabled and says why', async (name, renderActionScreen) => {
    await renderActionScreen();
    await screen.findByRole('button', { name, disabled: false });

    proxy.disconnect();

    expect(await screen.findAllByText('You need a connection for this.')).not.toHaveLength(0);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
