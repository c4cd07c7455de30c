import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLICATION_GROUP_ORDER, APPLICATION_STATUSES, isTransitionAllowed } from '../applicationStatus.js';
import { ROLES } from '../enums/userEnums.js';

// A row is the current status, a column is the new status, and a cell is the only role that may make the change.
const EXPECTED_ROLES = `
  -            submitted  viewed  shortlisted  interview  offered  hired  rejected  withdrawn
  submitted    -          owner   -            -          -        -      -         pro
  viewed       -          -       owner        owner      owner    owner  owner     pro
  shortlisted  -          -       -            owner      owner    owner  owner     pro
  interview    -          -       owner        -          owner    owner  owner     pro
  offered      -          -       owner        owner      -        owner  owner     pro
  hired        -          -       -            -          -        -      -         -
  rejected     -          -       -            -          -        -      -         -
  withdrawn    -          -       -            -          -        -      -         -`;

const [[, ...toStatuses], ...rows] = EXPECTED_ROLES.trim()
  .split('\n')
  .map((line) => line.trim().split(/\s+/));

for (const [fromStatus, ...cells] of rows) {
  for (const [index, toStatus] of toStatuses.entries()) {
    const expectedRoles = cells[index] === '-' ? [] : [cells[index]];

    test(`${fromStatus} to ${toStatus} is allowed for ${expectedRoles[0] ?? 'no role'}`, () => {
      const allowedRoles = ROLES.filter((role) => isTransitionAllowed({ fromStatus, toStatus, role }));

      assert.deepEqual(allowedRoles, expectedRoles);
    });
  }
}

test('APPLICATION_GROUP_ORDER has every status', () => {
  assert.deepEqual(new Set(APPLICATION_GROUP_ORDER), new Set(APPLICATION_STATUSES));
});
