import { createPayFormatters } from '@chairwell/common/payFormatters.js';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/utils/formatters';

const t = createI18n('en').getFixedT('en', 'trade');
const { formatPay, formatShortPay } = createPayFormatters({
  t,
  ...createFormatters({ t, languageTag: 'en-US' }),
});

test.each([
  [{ payType: 'hourly', payMin: 18, payMax: 24.5 }, '$18–$24.50/hr', '$18/hr'],
  [{ payType: 'hourly', payMin: 20, payMax: 20 }, '$20/hr', '$20/hr'],
  [{ payType: 'salary', payMin: 52_000 }, 'From $52,000/yr', '$52k/yr'],
  [{ payType: 'commission', payMax: 60 }, 'Up to 60% commission', '60%'],
  [{ payType: 'rent', payMin: 250, payMax: 250, rentPeriod: 'week' }, 'Rent: $250/wk', 'Rent: $250/wk'],
  [{ payType: 'rent', rentPeriod: 'week' }, 'Rent not listed', 'Job'],
  [{ payType: null }, 'Pay not listed', 'Job'],
  [{ kind: 'rental', rentAmount: 1200, rentPeriod: 'month', currency: 'GBP' }, '£1,200/mo', '£1,200/mo'],
])('%j is formatted as "%s", and on a pin as "%s"', (values, expectedText, expectedShortText) => {
  const listing = { kind: 'job', currency: 'USD', ...values };

  expect([formatPay(listing), formatShortPay(listing)]).toEqual([expectedText, expectedShortText]);
});
