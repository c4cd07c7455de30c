import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pickDate, pressButton, selectOption } from '../support/interactions';
import { chooseLocation } from '../support/location';
import { mockPhotoSelection } from '../support/pickers';
import { renderApp } from '../support/renderApp';

setUpBackend({ hasGazetteer: true });

const LICENSE = { type: 'Cosmetology', issuingRegion: 'Texas', number: '1234567', expiresOn: '2020-05-31' };

async function openProfileSetup() {
  const account = await factories.createAccount(backend, { role: 'pro' });
  await renderApp({ account });
  return account;
}

async function completeSetup() {
  await fillField('Display name', 'Maya Torres');
  await selectOption('Barber');
  await chooseLocation('Home location', 'Austin, TX');
  await pressButton('Save and find work');
  await screen.findByRole('radio', { name: 'Jobs' });
}

async function openProfileEditor() {
  const account = await factories.createProfessional(backend);
  await renderApp({ account, path: '/profile' });
  await pressButton('Edit profile');
  return account;
}

async function getProfile(account) {
  return (await account.api.get('/me/profile')).body;
}

describe('acceptance check 1: signing up as a professional', () => {
  test('Profile setup appears with no data', async () => {
    const email = factories.generateEmail();
    await renderApp();
    await pressButton('Create account');
    await findHeading('Join Chairwell');
    await fillField('Email', email);
    await fillField('New password', 'amber shears 42');
    await pressButton('Send code');
    await findHeading('Check your email');
    await fillField('6-digit code', backend.inbox.getLatestCode(email));
    await pressButton('Continue');

    await pressButton(/Professional/);

    expect(await findHeading('Set up your profile')).toBeOnTheScreen();
    expect(screen.queryAllByDisplayValue(/./)).toHaveLength(0);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('25 mi');
  });
});

describe('Profile setup', () => {
  test('saving the required fields creates the profile', async () => {
    const account = await openProfileSetup();

    await completeSetup();

    expect(await getProfile(account)).toMatchObject({
      displayName: 'Maya Torres',
      primaryProfession: 'barber',
      placeLabel: 'Austin, TX',
    });
  });

  test('saving opens Home', async () => {
    await openProfileSetup();

    await completeSetup();

    expect(await findHeading('Find your next job')).toBeOnTheScreen();
  });

  test('an empty form marks the name, profession and location as required', async () => {
    await openProfileSetup();

    await pressButton('Save and find work');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
  });

  test('a profile photo is saved with the new profile', async () => {
    const account = await openProfileSetup();
    await mockPhotoSelection();
    await pressButton('Add profile photo');
    await pressButton('Choose from your photos');
    await screen.findByRole('button', { name: 'Change photo' });

    await completeSetup();

    const [avatar] = await factories.listOwnMedia(account, 'avatar');
    expect(await getProfile(account)).toMatchObject({ avatarMediaId: avatar.id });
  });
});

describe('Edit profile', () => {
  test('saving returns to Home', async () => {
    await openProfileEditor();

    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Jobs' })).toBeOnTheScreen();
  });

  test('the Profile tab shows the saved changes', async () => {
    await openProfileEditor();
    await fillField('Years of experience', '7');
    await pressButton('Choose languages');
    await selectOption('Vietnamese');
    await pressButton('Done');

    await pressButton('Save');

    fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name: 'Profile' }));
    expect(await screen.findByText('7 years of experience')).toBeOnTheScreen();
    expect(screen.getByText('Vietnamese')).toBeOnTheScreen();
  });

  test('a license is saved with the profile', async () => {
    const account = await openProfileEditor();
    await pressButton('Add license');
    await fillField('License type', 'Cosmetology');
    await fillField('State or region that issued it', 'Texas');
    await fillField('License number', '1234567');
    await pickDate('Expiry date', '2020-05-31');
    await pressButton('Done');
    await screen.findByRole('button', { name: /Cosmetology/ });

    await pressButton('Save');

    await screen.findByText('Profile saved.');
    expect((await getProfile(account)).licenses).toEqual([LICENSE]);
  });

  test('leaving with an edit asks first', async () => {
    await openProfileEditor();
    await fillField('Bio', 'Curly cuts');

    await pressButton('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe("an applicant's profile", () => {
  async function openApplicantProfile(values) {
    const { professional, owner } = await factories.createApplicationContext(backend);
    await factories.saveProfile(professional, values);
    await renderApp({ account: owner, path: `/profiles/${professional.id}` });
  }

  test('a license is marked as self-reported', async () => {
    await openApplicantProfile({ licenses: [LICENSE] });

    expect(await screen.findByText(/Self-reported/)).toBeOnTheScreen();
  });

  test('a license past its expiry date is marked as expired', async () => {
    await openApplicantProfile({ licenses: [{ ...LICENSE, expiresOn: '2020-05-31' }] });

    expect(await screen.findByText(/Expired May 31, 2020/)).toBeOnTheScreen();
  });

  test('the Instagram handle opens its page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openApplicantProfile({ instagramHandle: '@maya.cuts' });

    fireEvent.press(await screen.findByRole('link', { name: '@maya.cuts on Instagram' }));

    expect(openUrl).toHaveBeenCalledWith('https://www.instagram.com/maya.cuts/');
  });
});
