import { createAccount, signInAccount } from '@chairwell/backend/test/factories/accountFactory.js';
import { createOwner } from '@chairwell/backend/test/factories/listingFactory.js';
import { createProfessional } from '@chairwell/backend/test/factories/profileFactory.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { seedMarketplace } from '@chairwell/dev/seed/seedMarketplace.js';
import { TEST_LOGINS } from '@chairwell/dev/seed/testLogins.js';
import { test as baseTest } from '../support/fixtures.js';

const BOISE_LOCATION = { lat: 43.615, lng: -116.2023, placeLabel: 'Boise, ID' };

async function createAccounts(backend) {
  const accounts = {
    withoutRole: await createAccount(backend),
    withoutProfile: await createAccount(backend, { role: 'pro' }),
    withoutBusiness: await createAccount(backend, { role: 'owner' }),
    newProfessional: await createProfessional(backend, BOISE_LOCATION),
    newOwner: await createOwner(backend),
  };
  for (const [name, email] of Object.entries(TEST_LOGINS)) {
    const { rows } = await backend.pool.query('SELECT id FROM users WHERE email = $1', [email]);
    accounts[name] = await signInAccount({ backend, id: rows[0].id });
  }
  return accounts;
}

async function findIds({ professional, moderator }) {
  async function findItem(account, path, predicate = () => true) {
    return (await getBody(account.api.get(path))).items.find(predicate);
  }

  const application = await findItem(professional, '/me/applications?status=interview');
  const job = await findItem(professional, '/saved-listings', ({ payType }) => payType === 'salary');
  return {
    applicationId: application.id,
    appliedJobId: application.listingId,
    businessId: job.businessId,
    conversationId: (await findItem(professional, '/conversations')).id,
    jobId: job.id,
    professionalId: professional.id,
    rentalId: (await findItem(professional, '/saved-listings', ({ kind }) => kind === 'rental')).id,
    reportId: (await findItem(moderator, '/moderation/reports')).id,
  };
}

export const test = baseTest.extend({
  /** The seeded marketplace: its `backend`, `accounts` by name, and the `ids` that screen paths refer to. */
  seed: [
    async ({ backend }, provideFixture) => {
      await seedMarketplace(backend);
      const accounts = await createAccounts(backend);
      await provideFixture({ backend, accounts, ids: await findIds(accounts) });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
