import { createI18n } from '../../src/i18n/createI18n';
import { translateError } from '../../src/i18n/errorMessages';
import { createFormatters } from '../../src/utils/formatters';

const { t } = createI18n('en');

test.each([
  [1.5, 'mi', 'Under 1\u00a0mi'],
  [8, 'mi', '5\u00a0mi'],
  [0, 'km', 'Under 1\u00a0km'],
  [8.4, 'km', '8\u00a0km'],
])('formatDistance shows %d km in %s as "%s"', (distanceKm, unit, expectedText) => {
  expect(createFormatters({ t, languageTag: 'en-US', unit }).formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [1200, 'en-US', '$1,200'],
  [22.5, 'en-US', '$22.50'],
  [1200.5, 'es-US', '$1,200.50'],
])('formatMoney shows %d in %s as "%s"', (amount, languageTag, expectedText) => {
  expect(createFormatters({ t, languageTag }).formatMoney(amount, 'USD')).toBe(expectedText);
});

test('formatDate shows the year of a date outside the current year', () => {
  expect(createFormatters({ t, languageTag: 'en-US' }).formatDate('2020-03-01')).toBe('Mar 1, 2020');
});

test.each([
  [undefined, 20, 'You’ve reached the limit for now. Try again in 1 minute.'],
  [{ quota: 'password_failures', limit: 10 }, 850, 'Too many wrong passwords. Try again in 15 minutes.'],
  [{ quota: 'uploads', limit: 200 }, 80_000, 'You can upload 200 files a day. Try again in 23 hours.'],
])(
  'translateError names the quota %j and a delay of %d seconds',
  (details, retryAfterSeconds, expectedText) => {
    expect(translateError(t, { code: 'rate_limited', details, retryAfterSeconds })).toBe(expectedText);
  },
);
