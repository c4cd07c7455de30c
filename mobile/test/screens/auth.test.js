import { screen } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { fillField, findHeading, pressButton, selectOption } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { createTestAdapters } from '../support/testAdapters';

setUpBackend();

const ROLE_CHOICE_TITLE = 'What brings you to Chairwell?';

async function signIn(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestCode({ email, password }) {
  await fillField('Email', email);
  if (password) {
    await fillField('New password', password);
  }
  await pressButton('Send code');
  await findHeading('Check your email');
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await pressButton('Continue');
}

describe('Welcome', () => {
  test('the correct password opens Role choice on first sign-in', async () => {
    const { email } = await factories.createAccount(backend, { password: 'amber shears 42' });
    await renderApp();

    await signIn(email, 'amber shears 42');

    expect(await findHeading(ROLE_CHOICE_TITLE)).toBeOnTheScreen();
  });

  test('an incorrect password shows an error at the field', async () => {
    await renderApp();

    await signIn('maya@example.test', 'incorrect password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/email or password isn’t right/);
  });

  test('Create account keeps the typed address', async () => {
    await renderApp();
    await fillField('Email', 'maya+salon@example.test');

    await pressButton('Create account');

    await findHeading('Join Chairwell');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya+salon@example.test');
  });

  test('the language picker translates the screen', async () => {
    await renderApp();

    await pressButton('Language: English');
    await selectOption('Español');

    expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });
});

describe('emailed code', () => {
  test('the code signs in without a password', async () => {
    const email = factories.generateEmail();
    await renderApp({ path: '/code-sign-in' });
    await requestCode({ email });

    await submitCode(backend.inbox.getLatestCode(email));

    expect(await findHeading(ROLE_CHOICE_TITLE)).toBeOnTheScreen();
  });

  test('an incorrect code shows an error at the field', async () => {
    const email = factories.generateEmail();
    await renderApp({ path: '/code-sign-in' });
    await requestCode({ email });

    await submitCode(backend.inbox.getLatestCode(email) === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code isn’t right/);
  });

  test('Forgot password stores the new password', async () => {
    const { email } = await factories.createAccount(backend, { password: 'amber shears 42' });
    await renderApp({ path: '/forgot-password' });
    await requestCode({ email, password: 'navy clippers 77' });

    await submitCode(backend.inbox.getLatestCode(email));
    await findHeading(ROLE_CHOICE_TITLE);

    const response = await backend.api.post('/auth/password').send({ email, password: 'navy clippers 77' });
    expect(response.status).toBe(200);
  });

  test('a common password can be replaced without a new code', async () => {
    const email = factories.generateEmail();
    await renderApp({ path: '/create-account' });
    await requestCode({ email, password: 'password1' });
    await submitCode(backend.inbox.getLatestCode(email));
    await screen.findByText(/too easy to guess/);

    await fillField('New password', 'amber shears 42');
    await pressButton('Continue');

    expect(await findHeading(ROLE_CHOICE_TITLE)).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('a restart keeps the session', async () => {
    await renderApp({ account: await factories.createAccount(backend) });

    await restartApp();

    expect(await findHeading(ROLE_CHOICE_TITLE)).toBeOnTheScreen();
  });

  test('an unreadable keychain opens Welcome', async () => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('the keychain is locked'));

    await renderApp({ adapters });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('Sign out returns to Welcome', async () => {
    await renderApp({ account: await factories.createAccount(backend) });

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a 401 returns to Welcome', async () => {
    const account = await factories.createAccount(backend);
    await renderApp({ account });
    await backend.pool.query('DELETE FROM sessions WHERE user_id = $1', [account.id]);

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

test("a /messages link opens a professional's Messages tab", async () => {
  await renderApp({ account: await factories.createProfessional(backend), path: '/messages' });

  expect(await findHeading('Messages')).toBeOnTheScreen();
});

test('a link to the posting editor opens Home for a professional', async () => {
  await renderApp({ account: await factories.createProfessional(backend), path: '/listings/new' });

  expect(await findHeading('Find your next job')).toBeOnTheScreen();
});
