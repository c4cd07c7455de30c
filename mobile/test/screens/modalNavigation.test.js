import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Gallery } from 'react-native-zoom-toolkit';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton } from '../support/interactions';
import { findMap, panMap } from '../support/map';
import { renderApp } from '../support/renderApp';

setUpBackend();

/** Navigates as a link or a notification tap does. */
function openLink(path) {
  return act(async () => router.navigate(path));
}

async function openApplySheet() {
  const { professional, owner, listing } = await factories.createJobContext(backend);
  await factories.uploadMedia(professional, { kind: 'resume' });
  const { adapters } = await renderApp({ account: professional, path: `/listings/${listing.id}` });
  await pressButton('Apply');
  return { owner, adapters };
}

describe('a link that opens while a sheet is open', () => {
  test('shows its screen without the sheet', async () => {
    await openApplySheet();

    await openLink('/notifications');

    expect(screen.queryByText('Submit application')).toBeNull();
  });

  test('hides the sheet of a tab', async () => {
    await renderApp({ account: await factories.createProfessional(backend) });
    await pressButton('Filters');

    await openLink('/notifications');

    expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
  });

  test('hides the sheet of another application', async () => {
    const { owner, listing, application } = await factories.createApplicationContext(backend, 'viewed');
    const otherApplication = await factories.createApplication(
      await factories.createProfessional(backend),
      listing,
    );
    await renderApp({ account: owner, path: `/applications/${application.id}` });
    await pressButton('Add notes');

    await openLink(`/applications/${otherApplication.id}`);

    expect(screen.queryByLabelText('Your notes')).toBeNull();
  });

  test("removes the sheet's back button listener", async () => {
    const { adapters } = await openApplySheet();

    await openLink('/notifications');

    expect(adapters.system.hasBackListener()).toBe(false);
  });
});

describe('returning from a link', () => {
  test('restores the sheet with its text', async () => {
    await openApplySheet();
    await fillField('Note (optional)', 'I can start in May.');
    await openLink('/notifications');

    await pressButton('Back');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('I can start in May.');
  });

  test('restores the gallery at its last photo', async () => {
    const account = await factories.createProfessional(backend);
    await factories.uploadMedia(account, { caption: 'Fade' });
    await factories.uploadMedia(account, { caption: 'Bob' });
    await renderApp({ account, path: '/profile' });
    await pressButton('Fade');
    await pressButton('Next photo');
    await openLink('/notifications');

    await pressButton('Back');

    await findHeading('Photo 2 of 2');
    expect(screen.UNSAFE_getByType(Gallery).props.initialIndex).toBe(1);
  });

  test('restores the map at the moved pin', async () => {
    const owner = await factories.createOwner(backend);
    await renderApp({ account: owner, path: `/businesses/${owner.business.id}/edit` });
    await pressButton('Move the pin');
    await panMap({ lat: 30.25, lng: -97.75 });
    await openLink('/notifications');

    await pressButton('Back');

    expect((await findMap()).props.initialRegion).toMatchObject({ lat: 30.25, lng: -97.75 });
  });

  test('keeps the resume detached', async () => {
    const { owner } = await openApplySheet();
    fireEvent(await screen.findByLabelText('Attach my resume'), 'valueChange', false);
    await openLink('/notifications');
    await pressButton('Back');

    await pressButton('Submit application');

    await screen.findByText('Application sent');
    expect((await owner.api.get('/me/applications')).body.items).toMatchObject([{ resumeMediaId: null }]);
  });
});

test('a link that would close an edited form below the current screen asks first', async () => {
  await renderApp({ account: await factories.createOwner(backend) });
  await openLink('/listings/new');
  await fillField('Title', 'Colorist');
  await openLink('/notifications');

  await openLink('/messages');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});
