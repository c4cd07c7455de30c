import { APPLICATION_STATUSES } from '@chairwell/common/applicationStatus.js';
import { CATEGORIES_BY_NOTIFICATION_TYPE } from '@chairwell/common/notificationTypes.js';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/utils/formatters';
import { describeNotification, getNotificationPath } from '../../src/utils/notificationContent';

const { t } = createI18n('en');
const formatters = createFormatters({ t, languageTag: 'en-US' });
const STATUS_TYPE = 'application_status_changed';

test.each([
  ...Object.keys(CATEGORIES_BY_NOTIFICATION_TYPE)
    .filter((type) => type !== STATUS_TYPE)
    .map((type) => [type, '']),
  ...APPLICATION_STATUSES.filter((status) => status !== 'submitted').map((status) => [STATUS_TYPE, status]),
])('%s %s has no missing text or placeholder', (type, status) => {
  const details = { status, count: 2, startsAt: '2030-07-01T15:30:00.000Z' };

  const { title, body } = describeNotification({ type, details }, t, formatters);

  expect(`${title} ${body}`).not.toMatch(/\.title|\.body|{{/);
});

test('null names read as a deleted account and a removed listing', () => {
  const notification = { type: 'application_submitted', details: {}, proName: null, listingTitle: null };

  expect(describeNotification(notification, t, formatters).body).toBe(
    'Deleted account applied for Removed listing.',
  );
});

test.each([
  [{ type: 'interview_proposed', applicationId: '1', listingId: '2' }, '/applications/1'],
  [{ type: 'application_submitted', applicationId: null }, '/applicants'],
  [{ type: 'applicants_waiting' }, '/applicants?status=waiting'],
  [{ type: 'listing_expiring', listingId: '2' }, '/listings/2/manage?action=extend'],
  [{ type: 'listing_expired', listingId: '2' }, '/listings/2/manage'],
  [{ type: 'saved_search_match', listingId: '2' }, '/listings/2'],
])('%j opens %s', (notification, expectedPath) => {
  expect(getNotificationPath(notification)).toBe(expectedPath);
});
