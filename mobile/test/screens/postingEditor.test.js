import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import { screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { setNetworkConnected } from '../support/fakeNetInfo';
import { fillField, findHeading, pickDate, pressButton, selectOption } from '../support/interactions';
import { chooseLocation } from '../support/location';
import { mockPhotoSelection } from '../support/pickers';
import { renderApp } from '../support/renderApp';

setUpBackend({ hasGazetteer: true });

async function listOwnListings(owner) {
  return (await owner.api.get('/me/listings')).body.items;
}

async function openEditor(owner) {
  await renderApp({ account: owner });
  await findHeading('No postings yet');
  await pressButton('New posting');
}

async function fillRequiredJobFields() {
  await fillField('Title', 'Weekend barber');
  await selectOption('Barber');
  await selectOption('Part-time');
  await selectOption('Entry level');
}

describe('business form', () => {
  async function completeBusinessSetup({ name = 'Cedar Barbers', address = 'Austin, TX' } = {}) {
    const account = await factories.createAccount(backend, { role: 'owner' });
    await renderApp({ account });
    await fillField('Business name', name);
    await selectOption('Barbershop');
    await chooseLocation('Address', address);
    await pressButton('Save');
    await screen.findByText('Business saved');
    return account;
  }

  test('Business setup creates the business', async () => {
    const address = '1100 S Lamar Blvd, Austin, TX 78704';

    const account = await completeBusinessSetup({ name: 'Cedar Barbers', address });

    expect((await account.api.get('/me/businesses')).body.items).toMatchObject([
      { name: 'Cedar Barbers', addressLabel: address, timeZone: 'America/Chicago' },
    ]);
  });

  test('Business setup opens the dashboard', async () => {
    await completeBusinessSetup();

    expect(await findHeading('No postings yet')).toBeOnTheScreen();
  });

  test('an added photo is saved with the business', async () => {
    const owner = await factories.createOwner(backend);
    await mockPhotoSelection();
    await renderApp({ account: owner, path: `/businesses/${owner.business.id}/edit` });

    await pressButton('Add photos');
    await pressButton('Choose from your photos');
    await screen.findByRole('button', { name: /^Photo 1 of 1/ });
    await pressButton('Save');

    await screen.findByText('Business saved');
    expect((await owner.api.get(`/businesses/${owner.business.id}`)).body.photoMediaIds).toHaveLength(1);
  });

  test('the Business tab shows an edit', async () => {
    await renderApp({ account: await factories.createOwner(backend), path: '/business' });

    await pressButton('Edit');
    await fillField('Business name', 'Juniper & Sage');
    await pressButton('Save');

    expect(await screen.findByText('Juniper & Sage')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: a job with payMin 30 and payMax 20', () => {
  let owner;

  beforeEach(async () => {
    owner = await factories.createOwner(backend);
    await openEditor(owner);
    await fillRequiredJobFields();
    await selectOption('Hourly');
    await fillField('Minimum', '30');
    await fillField('Maximum', '20');
    await pressButton('Publish');
    await screen.findByRole('alert');
  });

  test('an error appears on pay', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('The maximum can’t be less than the minimum.');
  });

  test('saving is blocked', async () => {
    expect(await listOwnListings(owner)).toEqual([]);
  });

  test('lowering the minimum replaces the error with the maximum', async () => {
    await fillField('Minimum', '15');

    expect(await screen.findByText('$20')).toBeOnTheScreen();
  });
});

describe('posting editor', () => {
  test('a job is published with its pay and terms', async () => {
    const owner = await factories.createOwner(backend);
    await openEditor(owner);
    await fillRequiredJobFields();

    await selectOption('Hourly');
    await fillField('Minimum', '22,50');
    await pressButton(/^Terms and benefits/);
    await fillField('Guaranteed weekly minimum', '$1,200');
    await selectOption('Clients provided');
    await pressButton('Publish');

    await screen.findByText('30 days left');
    expect(await listOwnListings(owner)).toMatchObject([
      { status: 'active', payMin: 22.5, guaranteedWeeklyPay: 1200, benefits: ['clients_provided'] },
    ]);
  });

  test('a day rental is saved as a draft of the selected business', async () => {
    const owner = await factories.createOwner(backend);
    const studio = await factories.createBusiness(owner, { name: 'Heron Tattoo' });
    const availableUntil = getDateAfterDays(14, studio.timeZone);
    await openEditor(owner);

    await selectOption('Rental');
    await pressButton(/^Location: /);
    await selectOption(/^Heron Tattoo/);
    await fillField('Title', 'Guest spot');
    await selectOption('Station');
    await fillField('Rent', '80');
    await selectOption('Per day');
    await pickDate('Last available day', availableUntil);
    await pressButton('Save draft');

    await screen.findByText('Rental · Heron Tattoo');
    expect(await listOwnListings(owner)).toMatchObject([
      { status: 'draft', rentAmount: 80, rentPeriod: 'day', availableUntil },
    ]);
  });

  test('an edit keeps the fields that it does not change', async () => {
    const owner = await factories.createOwner(backend);
    const photo = await factories.uploadMedia(owner, { kind: 'business' });
    const listing = await factories.createJobListing(owner, {
      payType: 'commission',
      payMin: 45.5,
      productChargePercent: 0,
      photoMediaIds: [photo.id],
    });
    await renderApp({ account: owner, path: `/listings/${listing.id}/edit` });

    await fillField('Title', 'Lead colorist');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect((await owner.api.get(`/listings/${listing.id}`)).body).toEqual({
      ...listing,
      title: 'Lead colorist',
    });
  });

  test('Duplicate publishes a second listing', async () => {
    const owner = await factories.createOwner(backend);
    const { title } = await factories.createListingWithStatus(owner, 'closed');
    await renderApp({ account: owner });

    await pressButton(title);
    await pressButton('Duplicate');
    await pressButton('Publish');

    await screen.findByText('30 days left');
    expect(await listOwnListings(owner)).toMatchObject([
      { title, status: 'active' },
      { title, status: 'closed' },
    ]);
  });

  test('Publish is disabled offline', async () => {
    await openEditor(await factories.createOwner(backend));
    await findHeading('The job');

    setNetworkConnected(false);

    await screen.findByText('Connect to the internet to save or publish.');
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('leaving with edits asks before discarding them', async () => {
    await openEditor(await factories.createOwner(backend));
    await fillField('Title', 'Weekend barber');

    await pressButton('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
