import { createPayFormatters, hasStatedPay } from '@chairwell/common/payFormatters.js';
import { getTranslator } from '../i18n/index.js';
import { buildShareUrl } from '../utils/shareUrl.js';
import { serializeJobPosting } from './jobPosting.js';
import { renderView } from './renderView.js';

const ENUM_FIELD_NAMES = ['spaceType', 'employmentType', 'experienceLevel', 'workerClassification'];

function createNumberFormatters(languageTag) {
  return {
    formatNumber: (value) => value.toLocaleString(languageTag),
    formatMoney: (amount, currency) =>
      amount.toLocaleString(languageTag, {
        style: 'currency',
        currency,
        trailingZeroDisplay: 'stripIfInteger',
      }),
  };
}

function listFacts(listing, { t, formatMoney, formatNumber }) {
  const { profession, guaranteedWeeklyPay, productChargePercent, availableFrom, availableUntil } = listing;
  return [
    listing.customProfessionLabel ?? (profession && t(`trade:profession.${profession}`)),
    ...ENUM_FIELD_NAMES.map((name) => listing[name] && t(`trade:${name}.${listing[name]}`)),
    guaranteedWeeklyPay && t('weeklyMinimum', { amount: formatMoney(guaranteedWeeklyPay, listing.currency) }),
    productChargePercent && t('productCharge', { percent: formatNumber(productChargePercent) }),
    availableFrom && t('availableFrom', { date: new Date(availableFrom) }),
    availableUntil && t('availableUntil', { date: new Date(availableUntil) }),
  ].filter(Boolean);
}

export function renderSharePage(config, listing, locale) {
  const t = getTranslator(locale, 'share');
  const url = buildShareUrl(config, listing.id);
  const formatters = createNumberFormatters(`${locale}-${listing.countryCode}`);
  const { formatPay } = createPayFormatters({ t: getTranslator(locale, 'trade'), ...formatters });
  const pay = hasStatedPay(listing) ? formatPay(listing) : null;
  const facts = listFacts(listing, { t, ...formatters });
  const summary = [pay, ...facts, listing.addressLabel].filter(Boolean).join(' · ');
  return renderView('sharePage', {
    t,
    locale,
    listing,
    url,
    pay,
    facts,
    summary,
    title: `${listing.title} · ${listing.business.name}`,
    features: [
      ...listing.benefits.map((code) => t(`trade:benefit.${code}`)),
      ...listing.amenities.map((code) => t(`trade:amenity.${code}`)),
    ],
    jobPostingJson: listing.kind === 'job' ? serializeJobPosting(listing, { summary, url }) : null,
  });
}

/** `reason` is "notFound" or "ended". */
export function renderUnavailablePage(reason, locale) {
  return renderView('shareUnavailable', { t: getTranslator(locale, 'share'), locale, reason });
}
