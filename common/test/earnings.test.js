import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { computeBreakEvenSales, listBreakEvenPairs } from '../breakEven.js';
import { estimateWeeklyEarnings, isEstimateUpperBound } from '../earnings.js';

const INPUTS = { weeklySales: 1500, weeklyTips: 0, weeklyHours: 40, weeklyDays: 5, supplyCostPercent: 10 };

const COMMISSION_45 = { kind: 'job', payType: 'commission', payMin: 45 };
const RENTAL_300 = { kind: 'rental', rentAmount: 300, rentPeriod: 'week' };
const RENT_JOB_300 = { kind: 'job', payType: 'rent', payMin: 300, rentPeriod: 'week' };
const HOURLY_20 = { kind: 'job', payType: 'hourly', payMin: 20 };

describe('weekly earnings at $1,500 of sales, 40 hours, 5 days and 10% supplies', () => {
  for (const [title, listing, expectedTotal, inputs] of [
    ['45% commission', COMMISSION_45, 675],
    ['45% commission with $200 of tips', COMMISSION_45, 875, { weeklyTips: 200 }],
    ['45% commission after an 8% product charge', { ...COMMISSION_45, productChargePercent: 8 }, 621],
    ['45% commission under an $800 guarantee', { ...COMMISSION_45, guaranteedWeeklyPay: 800 }, 800],
    ['45% commission over a $500 guarantee', { ...COMMISSION_45, guaranteedWeeklyPay: 500 }, 675],
    [
      'an $800 guarantee and $90 of tips',
      { ...COMMISSION_45, guaranteedWeeklyPay: 800 },
      890,
      { weeklyTips: 90 },
    ],
    ['45% commission on $100.10, rounded up', COMMISSION_45, 45.05, { weeklySales: 100.1 }],
    ['a $300 weekly rental', RENTAL_300, 1050],
    ['a $1,300 monthly rental', { kind: 'rental', rentAmount: 1300, rentPeriod: 'month' }, 1050],
    ['a $1,000 monthly rental', { kind: 'rental', rentAmount: 1000, rentPeriod: 'month' }, 1119.23],
    ['an $80 daily rental', { kind: 'rental', rentAmount: 80, rentPeriod: 'day' }, 950],
    ['3 days at $80', { kind: 'rental', rentAmount: 80, rentPeriod: 'day' }, 1110, { weeklyDays: 3 }],
    ['a $300 weekly rental with $200 of sales', RENTAL_300, -120, { weeklySales: 200 }],
    ['a $300 booth-rent job', RENT_JOB_300, 1050],
    [
      'a $300 booth-rent job with products supplied',
      { ...RENT_JOB_300, benefits: ['products_supplied'] },
      1200,
    ],
    ['a $300 booth-rent job with a 5% product charge', { ...RENT_JOB_300, productChargePercent: 5 }, 975],
    ['$20 an hour', HOURLY_20, 800],
    ['$20 an hour for 32.5 hours', HOURLY_20, 650, { weeklyHours: 32.5 }],
    ['a $50,000 salary', { kind: 'job', payType: 'salary', payMax: 50_000 }, 961.54],
  ]) {
    test(`${title} is ${expectedTotal}`, () => {
      assert.equal(estimateWeeklyEarnings(listing, { ...INPUTS, ...inputs }).low.total, expectedTotal);
    });
  }

  for (const [title, listing, expectedRange] of [
    ['45% to 55% commission', { ...COMMISSION_45, payMax: 55 }, [675, 825]],
    ['$300 to $400 of rent', { ...RENT_JOB_300, payMax: 400 }, [950, 1050]],
  ]) {
    test(`${title} is ${expectedRange.join(' to ')}`, () => {
      const { low, high } = estimateWeeklyEarnings(listing, INPUTS);

      assert.deepEqual([low.total, high.total], expectedRange);
    });
  }

  test('a listing without stated pay has no estimate', () => {
    assert.equal(estimateWeeklyEarnings({ kind: 'job', payType: 'commission', payMin: null }, INPUTS), null);
  });

  test('the breakdown has a line for each nonzero amount', () => {
    const { lines } = estimateWeeklyEarnings(RENTAL_300, INPUTS).low;

    assert.deepEqual(
      lines.map(({ type, amount }) => `${type} ${amount}`),
      ['sales 1500', 'rent -300', 'supplies -150'],
    );
  });
});

describe('isEstimateUpperBound', () => {
  for (const [payType, payMin, payMax, expected] of [
    ['hourly', null, 25, true],
    ['hourly', 20, null, false],
    ['rent', 200, null, true],
    ['rent', null, 300, false],
  ]) {
    test(`is ${expected} for ${payType} from ${payMin} to ${payMax}`, () => {
      assert.equal(isEstimateUpperBound({ kind: 'job', payType, payMin, payMax }), expected);
    });
  }
});

describe('break-even sales against a $300 weekly rental with 10% supplies', () => {
  for (const [title, terms, expectedSales] of [
    ['45% commission', {}, 666.67],
    ['45% to 60% commission', { payMax: 60 }, 666.67],
    ['45% commission after a 10% product charge', { productChargePercent: 10 }, 606.06],
    ['45% commission with a $600 guarantee', { guaranteedWeeklyPay: 600 }, 1000],
    ['45% commission with a $200 guarantee', { guaranteedWeeklyPay: 200 }, 666.67],
    ['90% commission', { payMin: 90 }, null],
  ]) {
    test(`${title} is ${expectedSales}`, () => {
      const pair = { commissionListing: { ...COMMISSION_45, ...terms }, rentListing: RENTAL_300 };

      assert.equal(computeBreakEvenSales(pair, INPUTS), expectedSales);
    });
  }
});

describe('listBreakEvenPairs', () => {
  for (const [title, listings, expectedCount] of [
    ['a commission job, a rental and a booth-rent job', [COMMISSION_45, RENTAL_300, RENT_JOB_300], 2],
    ['an hourly job and a rental', [HOURLY_20, RENTAL_300], 0],
    ['an unstated commission and a rental', [{ ...COMMISSION_45, payMin: null }, RENTAL_300], 0],
    [
      'a commission job and a guaranteed booth',
      [COMMISSION_45, { ...RENT_JOB_300, guaranteedWeeklyPay: 400 }],
      0,
    ],
  ]) {
    test(`${title} make ${expectedCount} pairs`, () => {
      assert.equal(listBreakEvenPairs(listings).length, expectedCount);
    });
  }
});
