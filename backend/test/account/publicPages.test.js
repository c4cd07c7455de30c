import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ERASURE_JOB_NAME } from '../../src/services/accountErasureService.js';
import { createAccount, generateEmail } from '../factories/accountFactory.js';
import { createModerator, createSuspensionContext } from '../factories/moderationFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

for (const [path, expectedTitle] of [
  ['/terms', 'Terms of use'],
  ['/terms?locale=es', 'Términos de uso'],
  ['/terms?locale=unknown', 'Terms of use'],
  ['/privacy?locale=vi', 'Chính sách quyền riêng tư'],
  ['/delete-account?locale=es', 'Eliminar tu cuenta'],
  ['/delete-account/code', 'Delete your account'],
]) {
  test(`GET ${path} is titled "${expectedTitle}"`, async () => {
    const { text } = await backend.api.get(path);

    assert.match(text, new RegExp(`<h1>${expectedTitle}</h1>`));
  });
}

test('a page without a locale parameter follows Accept-Language', async () => {
  const { text } = await backend.api.get('/privacy').set('Accept-Language', 'es-MX,es;q=0.9');

  assert.match(text, /<html lang="es">/);
});

describe('deletion by emailed code', () => {
  function submitForm(path, values) {
    return backend.api.post(path).type('form').send(values);
  }

  async function submitDeletion(email, values) {
    await submitForm('/delete-account/code', { email });
    const code = backend.inbox.getLatestCode(email);
    return submitForm('/delete-account', { email, code, confirmation: 'DELETE', ...values });
  }

  test('deletes the account', async () => {
    const account = await createAccount(backend);

    await submitDeletion(account.email);

    assert.equal((await account.api.get('/me')).status, 401);
  });

  test('deletes a suspended account', async () => {
    const { owner } = await createSuspensionContext(await createModerator(backend));

    await submitDeletion(owner.email);

    await backend.runJob(ERASURE_JOB_NAME);
    assert.equal(backend.inbox.listMessages(owner.email).at(-1).subject, 'Your Chairwell account is deleted');
  });

  test('is refused when DELETE is not typed', async () => {
    const account = await createAccount(backend);

    const { text } = await submitDeletion(account.email, { confirmation: 'yes' });

    assert.match(text, /role="alert">Type DELETE/);
    assert.equal((await account.api.get('/me')).status, 200);
  });

  test('is refused when the code was never sent', async () => {
    const { api, email } = await createAccount(backend);

    const { text } = await submitForm('/delete-account', { email, code: '123456', confirmation: 'DELETE' });

    assert.match(text, /role="alert">That code isn’t right/);
    assert.equal((await api.get('/me')).status, 200);
  });

  test('shows the same page whether or not the address has an account', async () => {
    const account = await createAccount(backend);

    const withAccount = await submitDeletion(account.email);
    const withoutAccount = await submitDeletion(generateEmail());

    assert.equal(withoutAccount.text, withAccount.text);
  });

  test('shows an error for each invalid field', async () => {
    const { text } = await submitForm('/delete-account', {
      email: generateEmail(),
      code: '12',
      confirmation: 'yes',
    });

    assert.deepEqual(text.match(/(?<=role="alert">)[^<]+/g), [
      'Enter the 6 digits from the email.',
      'Type DELETE, in capital letters.',
    ]);
  });

  test('shows the rate limit in the form', async () => {
    const email = generateEmail();
    for (let requestCount = 0; requestCount < 5; requestCount += 1) {
      await submitForm('/delete-account/code', { email });
    }

    const { text } = await submitForm('/delete-account/code', { email });

    assert.match(text, /role="alert">Too many attempts/);
  });

  test('keeps an invalid address in the form, escaped', async () => {
    const { status, text } = await submitForm('/delete-account/code', { email: '"><b>maya' });

    assert.equal(status, 400);
    assert.match(text, /value="&quot;&gt;&lt;b&gt;maya"/);
  });

  test('returns 400 for a field that is not text', async () => {
    const { status } = await backend.api.post('/delete-account').send({ email: { toString: null } });

    assert.equal(status, 400);
  });
});
