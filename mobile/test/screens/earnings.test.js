import { screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

setUpBackend();

let commissionJob, rental, jobWithoutPay, hourlyJob;

beforeAll(async () => {
  const owner = await factories.createOwner(backend);
  commissionJob = await factories.createJobListing(owner, {
    title: 'Commission stylist',
    payType: 'commission',
    payMin: 45,
  });
  rental = await factories.createRentalListing(owner, { title: 'Corner booth', rentAmount: 300 });
  jobWithoutPay = await factories.createJobListing(owner, { title: 'Salon assistant' });
  hourlyJob = await factories.createJobListing(owner, {
    title: 'Hourly stylist',
    payType: 'hourly',
    payMin: 20,
    payMax: 25,
  });
});

async function renderListing(listing) {
  await renderApp({ account: await factories.createProfessional(backend), path: `/listings/${listing.id}` });
}

async function compareSavedListings(listings) {
  const professional = await factories.createProfessional(backend);
  for (const listing of listings) {
    await factories.createSavedListing(professional, listing);
  }
  await renderApp({ account: professional, path: '/saved' });
  await pressButton('Compare take-home');
}

async function enterInputs({ weeklySales = '$1,500', supplyCostPercent = '10' } = {}) {
  await pressButton('Enter my numbers');
  await fillField('Service sales per week', weeklySales);
  await fillField('Supplies, as % of sales (optional)', supplyCostPercent);
  await pressButton('Save');
}

describe('Listing detail', () => {
  test('a rental shows its estimate with the arithmetic', async () => {
    await renderListing(rental);

    await enterInputs({ weeklySales: '$1,500', supplyCostPercent: '10' });

    expect(await screen.findByText('10% of $1,500')).toBeOnTheScreen();
    expect(screen.getAllByText('$1,050')).toHaveLength(2);
  });

  test('the inputs apply to another listing after a restart', async () => {
    await renderListing(rental);
    await enterInputs({ weeklySales: '$1,500' });
    await screen.findByText('Edit my numbers');

    await restartApp({ path: `/listings/${commissionJob.id}` });

    expect(await screen.findByText('45% of $1,500')).toBeOnTheScreen();
  });

  test('a supply cost over 100% shows an error at its field', async () => {
    await renderListing(rental);

    await enterInputs({ supplyCostPercent: '150' });

    expect(await screen.findByRole('alert')).toHaveTextContent('The maximum is 100.');
  });

  test('a listing without stated pay offers no estimate', async () => {
    await renderListing(jobWithoutPay);

    await findHeading('Salon assistant');

    expect(screen.queryByText('Enter my numbers')).toBeNull();
  });
});

describe('Comparison', () => {
  test('three saved listings show their weekly totals', async () => {
    await compareSavedListings([rental, hourlyJob, jobWithoutPay]);

    await enterInputs({ weeklySales: '$1,500', supplyCostPercent: '10' });

    expect(
      await screen.findByLabelText('Corner booth, Take-home per week, $1,050, Highest'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Hourly stylist, Take-home per week, $800 – $1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Salon assistant, Take-home per week, —, Pay not listed')).toBeOnTheScreen();
  });

  test('a 45% commission and a $300 booth break even at $666.67', async () => {
    await compareSavedListings([commissionJob, rental]);

    await enterInputs({ supplyCostPercent: '10' });

    expect(await screen.findByRole('img', { name: /The lines cross at \$666\.67/ })).toBeOnTheScreen();
  });

  test('a listing on the second page of Saved can be selected', async () => {
    const newerListings = await factories.insertListingCopies(backend, hourlyJob, Array(20).fill({}));
    await compareSavedListings([rental, ...newerListings]);

    await pressButton('Show more saved listings');

    expect(await screen.findByRole('checkbox', { name: /Corner booth/ })).toBeEnabled();
  });

  test('of four saved listings, at most three can be selected', async () => {
    await compareSavedListings([commissionJob, rental, hourlyJob, jobWithoutPay]);

    await selectOption(/Commission stylist/);
    await selectOption(/Corner booth/);
    await selectOption(/Hourly stylist/);

    expect(await screen.findByRole('checkbox', { disabled: true })).toHaveTextContent(/Salon assistant/);
  });
});
