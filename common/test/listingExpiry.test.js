import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { formatISO } from 'date-fns/formatISO';
import {
  getDateAfterDays,
  isExpiryDateAllowed,
  suggestExpiryDate,
  suggestExtensionDate,
} from '../listingExpiry.js';

// At this instant it is March 1 in Chicago, and March 2 in UTC and Auckland.
mock.timers.enable({ apis: ['Date'], now: new Date('2027-03-02T03:00:00Z') });

for (const [timeZone, expectedDate] of [
  ['America/Chicago', '2027-03-31'],
  ['Pacific/Auckland', '2027-04-01'],
]) {
  test(`getDateAfterDays counts from the current date in ${timeZone}`, () => {
    assert.equal(getDateAfterDays(30, timeZone), expectedDate);
  });
}

test("getDateAfterDays uses the device's date for a time zone that the device does not know", () => {
  assert.equal(getDateAfterDays(0, 'America/Unknown'), formatISO(new Date(), { representation: 'date' }));
});

for (const [expiresOn, isAllowed] of [
  ['2027-03-07', false],
  ['2027-03-08', true],
  ['2027-05-30', true],
  ['2027-05-31', false],
]) {
  test(`isExpiryDateAllowed returns ${isAllowed} for ${expiresOn}`, () => {
    assert.equal(isExpiryDateAllowed(expiresOn, 'America/Chicago'), isAllowed);
  });
}

for (const [storedExpiresOn, expectedDate] of [
  ['2027-03-15', '2027-03-15'],
  ['2027-03-04', '2027-03-31'],
  [null, '2027-03-31'],
]) {
  test(`suggestExpiryDate returns ${expectedDate} for the stored date ${storedExpiresOn}`, () => {
    assert.equal(suggestExpiryDate(storedExpiresOn, 'America/Chicago'), expectedDate);
  });
}

for (const [expiresOn, expectedDate] of [
  ['2027-03-04', '2027-04-03'],
  ['2027-05-20', '2027-05-30'],
]) {
  test(`suggestExtensionDate returns ${expectedDate} for ${expiresOn}`, () => {
    assert.equal(suggestExtensionDate(expiresOn, 'America/Chicago'), expectedDate);
  });
}
