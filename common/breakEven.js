import {
  estimateWeeklyEarnings,
  getCostPercents,
  getPayType,
  listStatedRates,
  roundToCents,
} from './earnings.js';

/** Returns each `{ commissionListing, rentListing }` pair in `listings`. */
export function listBreakEvenPairs(listings) {
  const paidListings = listings.filter((listing) => listStatedRates(listing).length > 0);
  // With a guarantee on the rent side, the two can break even at several amounts of sales.
  const rentListings = paidListings.filter(
    (listing) => getPayType(listing) === 'rent' && !listing.guaranteedWeeklyPay,
  );
  return paidListings
    .filter((listing) => getPayType(listing) === 'commission')
    .flatMap((commissionListing) => rentListings.map((rentListing) => ({ commissionListing, rentListing })));
}

/**
 * Returns the weekly sales above which renting earns more than the commission, or null if it never does. Each
 * listing counts at its low estimate. Tips are the same for both, so they do not affect the result.
 */
export function computeBreakEvenSales({ commissionListing, rentListing }, inputs) {
  const commissionPercent = estimateWeeklyEarnings(commissionListing, inputs).low.rate;
  const commissionCosts = getCostPercents(commissionListing, inputs);
  const netCommissionPercent = (commissionPercent * (100 - commissionCosts.productChargePercent)) / 100;

  const rentCosts = getCostPercents(rentListing, inputs);
  const netRenterPercent = 100 - rentCosts.supplyCostPercent - rentCosts.productChargePercent;
  if (netRenterPercent <= netCommissionPercent) {
    return null;
  }

  const rentLines = estimateWeeklyEarnings(rentListing, inputs).low.lines;
  const weeklyRent = -(rentLines.find((line) => line.type === 'rent')?.amount ?? 0);
  const guaranteedPay = commissionListing.guaranteedWeeklyPay ?? 0;
  const salesMatchingCommission = (100 * weeklyRent) / (netRenterPercent - netCommissionPercent);
  const salesMatchingGuarantee = (100 * (weeklyRent + guaranteedPay)) / netRenterPercent;
  return roundToCents(Math.max(salesMatchingCommission, salesMatchingGuarantee));
}
