const MIN_ABBREVIATED_AMOUNT = 10_000;

/** A rental's price has the same form as the pay of a booth-rent job. */
function getPayTerms(listing) {
  return listing.kind === 'rental'
    ? { ...listing, payType: 'rent', payMin: listing.rentAmount, payMax: listing.rentAmount }
    : listing;
}

export function hasStatedPay(listing) {
  const { payMin, payMax } = getPayTerms(listing);
  return (payMin ?? payMax) != null;
}

/** `t` translates the `trade` namespace. */
export function createPayFormatters({ t, formatMoney, formatNumber }) {
  function formatAmount(amount, { payType, currency }) {
    return payType === 'commission' ? `${formatNumber(amount)}%` : formatMoney(amount, currency);
  }

  function formatRange(terms) {
    const { payMin, payMax } = terms;
    if (payMax == null) {
      return t('pay.from', { amount: formatAmount(payMin, terms) });
    }
    if (payMin == null) {
      return t('pay.upTo', { amount: formatAmount(payMax, terms) });
    }
    const amounts = payMin === payMax ? [payMin] : [payMin, payMax];
    return amounts.map((amount) => formatAmount(amount, terms)).join('–');
  }

  function appendUnit(amount, { payType, rentPeriod }) {
    return t(`pay.units.${payType === 'rent' ? rentPeriod : payType}`, { amount });
  }

  // The professional pays a job's rent, so it is labelled to distinguish it from earnings.
  function labelRent(text, { payType }) {
    return payType === 'rent' ? t('pay.rent', { rent: text }) : text;
  }

  function formatPay(listing) {
    if (!hasStatedPay(listing)) {
      return t(listing.payType === 'rent' ? 'pay.rentNotListed' : 'pay.notListed');
    }
    const terms = getPayTerms(listing);
    return labelRent(appendUnit(formatRange(terms), terms), listing);
  }

  function formatShortAmount(terms) {
    const amount = terms.payMin ?? terms.payMax;
    // Hermes on iOS has no compact notation, so the suffix is inserted after the last digit.
    return amount >= MIN_ABBREVIATED_AMOUNT
      ? formatAmount(Math.round(amount / 1000), terms).replace(/\d(?=\D*$)/, '$&k')
      : formatAmount(amount, terms);
  }

  function formatShortPay(listing) {
    if (!hasStatedPay(listing)) {
      return t('kind.job');
    }
    const terms = getPayTerms(listing);
    const amount = formatShortAmount(terms);
    return terms.payType === 'commission' ? amount : labelRent(appendUnit(amount, terms), listing);
  }

  return { formatPay, formatShortPay };
}
