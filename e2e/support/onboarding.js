import { generateEmail } from '@chairwell/backend/test/factories/accountFactory.js';
import { fillField, pressButton, selectOption } from './interactions.js';

async function createAccount(page, backend) {
  const email = generateEmail();
  await pressButton(page, 'Create account');
  await fillField(page, 'New password', 'amber shears 42');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await fillField(page, '6-digit code', backend.inbox.getLatestCode(email));
  await pressButton(page, 'Continue');
}

async function chooseLocation(page, fieldLabel, query) {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await fillField(page, /ZIP code/, query);
  await page.getByLabel('Matching locations').getByRole('button').first().click();
}

export async function signUpOwner(page, backend, { businessName, address }) {
  await createAccount(page, backend);
  await pressButton(page, /^Owner/);
  await fillField(page, 'Business name', businessName);
  await selectOption(page, 'Barbershop');
  await chooseLocation(page, 'Address', address);
  await pressButton(page, 'Save');
}

export async function signUpProfessional(page, backend, { displayName, location }) {
  await createAccount(page, backend);
  await pressButton(page, /^Professional/);
  await fillField(page, 'Display name', displayName);
  await selectOption(page, 'Barber');
  await chooseLocation(page, 'Home location', location);
  await pressButton(page, 'Save and find work');
}
