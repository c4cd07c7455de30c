import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PROFESSIONS } from '@chairwell/common/enums/listingEnums.js';
import { LOCALES } from '@chairwell/common/enums/userEnums.js';
import { createJobListing, createOwner } from '../factories/listingFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const owner = await createOwner(backend);

/** Reads the app's translation, so that a renamed or new label fails here until profession_keywords has it. */
async function readProfessionLabel(locale, profession) {
  const fileUrl = new URL(`../../../common/i18n/${locale}/trade.json`, import.meta.url);
  return JSON.parse(await readFile(fileUrl)).profession[profession];
}

for (const profession of PROFESSIONS.filter((value) => value !== 'other')) {
  for (const locale of LOCALES) {
    test(`the ${locale} label of ${profession} finds its jobs`, async () => {
      const listing = await createJobListing(owner, { title: 'Join our team', profession });
      const query = await readProfessionLabel(locale, profession);

      const { items } = await getBody(owner.api.get('/listings').query(buildCriteria({ query })));

      assert.equal(items[0]?.id, listing.id);
    });
  }
}
