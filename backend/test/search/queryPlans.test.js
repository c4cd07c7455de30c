import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { getListingTemplate } from '../../bench/support/listingDataset.js';
import { buildFilteredCandidates, buildNearestCandidates } from '../../src/models/searchCandidates.js';
import { buildPageStatement } from '../../src/models/searchModel.js';
import { createAccount } from '../factories/accountFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ template: getListingTemplate(10_000) });
const viewer = await createAccount(backend, { role: 'pro' });

function formatLiteral(value) {
  return pg.escapeLiteral(Array.isArray(value) ? `{${value}}` : String(value));
}

async function explainSearch({ criteria, buildCandidates, planCacheMode }) {
  const search = { viewerId: viewer.id, criteria: buildCriteria(criteria), rowCount: 21 };
  const { text, values } = buildPageStatement(search, buildCandidates(search));
  const results = await backend.pool.query(`
    SET LOCAL plan_cache_mode = ${planCacheMode};
    PREPARE explained_search AS ${text};
    EXPLAIN (COSTS OFF) EXECUTE explained_search (${values.map(formatLiteral)});
    DEALLOCATE explained_search`);
  const { rows } = results.find((result) => result.command === 'EXPLAIN');
  return rows.map((row) => row['QUERY PLAN']).join('\n');
}

// PostgreSQL plans a prepared statement for its values five times, and may then switch to a generic plan.
for (const planCacheMode of ['force_custom_plan', 'force_generic_plan']) {
  // The index is not named, because both job indexes cover `position`, and their estimated costs can tie.
  for (const [criteria, indexedColumn] of [
    [{ kind: 'job' }, 'position'],
    [{ kind: 'job', profession: ['barber'] }, 'profession'],
    [{ kind: 'job', query: 'busy', employmentType: ['booth_rent'] }, 'position'],
    [{ kind: 'rental', maxWeeklyRent: 300 }, 'position'],
  ]) {
    test(`${planCacheMode}: ${JSON.stringify(criteria)} scans a ${indexedColumn} index in distance order`, async () => {
      const plan = await explainSearch({ criteria, buildCandidates: buildNearestCandidates, planCacheMode });

      assert.match(plan, new RegExp(`Index Cond: .*${indexedColumn}.*\n +Order By: `));
    });
  }

  for (const [criteria, expectedScan] of [
    [{ kind: 'job', payType: ['salary'], minPay: 90_000 }, /Index Only Scan using listings_filter_idx/],
    [{ kind: 'rental', maxWeeklyRent: 10, amenities: ['wifi'] }, /Index Only Scan using listings_filter_idx/],
    [{ kind: 'job', query: 'trichologist' }, /Bitmap Index Scan on listings_keywords_idx/],
  ]) {
    test(`${planCacheMode}: the fallback for ${JSON.stringify(criteria)} has ${expectedScan}`, async () => {
      const plan = await explainSearch({ criteria, buildCandidates: buildFilteredCandidates, planCacheMode });

      assert.match(plan, expectedScan);
    });
  }
}
