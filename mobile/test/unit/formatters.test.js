import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/utils/formatters';

const { t } = createI18n('en');

test.each([
  [1.5, 'mi', 'Under 1 mi'],
  [8, 'mi', '5 mi'],
  [0, 'km', 'Under 1 km'],
  [8.4, 'km', '8 km'],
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
