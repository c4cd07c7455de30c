import { RENT_PERIODS_PER_WEEK } from './rent.js';

const WEEKS_PER_YEAR = 52;

/** Rounds half a cent away from zero. `toPrecision` first removes the binary error in a value such as 1.005. */
export function roundToCents(amount) {
  const cents = Math.round(Number((Math.abs(amount) * 100).toPrecision(15)));
  return cents === 0 ? 0 : (Math.sign(amount) * cents) / 100;
}

/** Returns the `payType` of a job, or "rent" for a rental. */
export function getPayType(listing) {
  return listing.kind === 'rental' ? 'rent' : listing.payType;
}

/** Returns the percentages of service sales that the professional pays for products under `listing`. */
export function getCostPercents(listing, { supplyCostPercent }) {
  const buysOwnSupplies = getPayType(listing) === 'rent' && !listing.benefits?.includes('products_supplied');
  return {
    productChargePercent: listing.productChargePercent ?? 0,
    supplyCostPercent: buysOwnSupplies ? supplyCostPercent : 0,
  };
}

function buildCostLine(type, percent, weeklySales) {
  return { type, percent, baseAmount: weeklySales, amount: -(weeklySales * percent) / 100 };
}

// A line is `{ type, amount }` plus the operands that the app shows. A cost has a negative amount.
const LINE_BUILDERS = {
  hourly: ({ rate, weeklyHours }) => [
    { type: 'wages', rate, quantity: weeklyHours, amount: rate * weeklyHours },
  ],

  salary: ({ rate }) => [{ type: 'salary', rate, amount: rate / WEEKS_PER_YEAR }],

  // The product charge is deducted from sales before the split, so it reduces the commission by its percentage.
  commission: ({ rate, weeklySales, productChargePercent }) => {
    const commission = roundToCents((weeklySales * rate) / 100);
    return [
      { type: 'commission', percent: rate, baseAmount: weeklySales, amount: commission },
      buildCostLine('productCharge', productChargePercent, commission),
    ];
  },

  rent: ({ rate, rentPeriod, weeklyDays, weeklySales, productChargePercent, supplyCostPercent }) => {
    const quantity = rentPeriod === 'day' ? weeklyDays : RENT_PERIODS_PER_WEEK[rentPeriod];
    return [
      { type: 'sales', amount: weeklySales },
      { type: 'rent', rate, rentPeriod, quantity, amount: -rate * quantity },
      buildCostLine('supplies', supplyCostPercent, weeklySales),
      buildCostLine('productCharge', productChargePercent, weeklySales),
    ];
  },
};

function sumAmounts(lines) {
  return roundToCents(lines.reduce((total, line) => total + roundToCents(line.amount), 0));
}

/** Returns `{ rate, lines, total }` for one week at `rate`. The rounded lines add up to `total`. */
function computeBreakdown(listing, inputs, rate) {
  const terms = { ...inputs, ...getCostPercents(listing, inputs), rate, rentPeriod: listing.rentPeriod };
  const payLines = LINE_BUILDERS[getPayType(listing)](terms);
  const { guaranteedWeeklyPay } = listing;
  const topUpAmount = guaranteedWeeklyPay ? Math.max(0, guaranteedWeeklyPay - sumAmounts(payLines)) : 0;
  const lines = [
    ...payLines,
    { type: 'guarantee', rate: guaranteedWeeklyPay, amount: topUpAmount },
    { type: 'tips', amount: inputs.weeklyTips },
  ]
    .map((line) => ({ ...line, amount: roundToCents(line.amount) }))
    .filter((line) => line.amount !== 0);
  return { rate, lines, total: sumAmounts(lines) };
}

/** Returns the distinct amounts that `listing` states for its pay or rent: none, one, or the ends of a range. */
export function listStatedRates(listing) {
  const rates = listing.kind === 'rental' ? [listing.rentAmount] : [listing.payMin, listing.payMax];
  return [...new Set(rates.filter(Boolean))];
}

/** Returns whether `listing` states only its highest pay or its lowest rent, so that its estimate is a maximum. */
export function isEstimateUpperBound({ kind, payType, payMin, payMax }) {
  const worstCaseAmount = payType === 'rent' ? payMax : payMin;
  return kind === 'job' && worstCaseAmount === null;
}

/**
 * Estimates weekly earnings before tax from `inputs` (see earningsInputsSchema). Returns the `low` and `high`
 * breakdowns, which are the same object unless the listing states a range, or null if it states no pay.
 */
export function estimateWeeklyEarnings(listing, inputs) {
  const breakdowns = listStatedRates(listing)
    .map((rate) => computeBreakdown(listing, inputs, rate))
    .sort((first, second) => first.total - second.total);
  return breakdowns.length > 0 ? { low: breakdowns[0], high: breakdowns.at(-1) } : null;
}
