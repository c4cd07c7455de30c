import { createPayFormatters, hasStatedPay } from '@chairwell/common/payFormatters.js';
import { getTranslator } from '../i18n/index.js';
import { buildShareUrl } from '../utils/shareUrl.js';
import { serializeJobPosting } from './jobPosting.js';
import { renderView } from './renderView.js';

function formatPay(listing, locale) {
  const payFormatters = createPayFormatters({
    t: getTranslator(locale, 'trade'),
    formatNumber: (value) => value.toLocaleString(`${locale}-${listing.countryCode}`),
    formatMoney: (amount, currency) =>
      amount.toLocaleString(`${locale}-${listing.countryCode}`, {
        style: 'currency',
        currency,
        trailingZeroDisplay: 'stripIfInteger',
      }),
  });
  return payFormatters.formatPay(listing);
}

function listFacts(t, listing) {
  const enumNames = ['spaceType', 'employmentType', 'experienceLevel', 'workerClassification'];
  return [
    listing.customProfessionLabel ?? (listing.profession && t(`trade:profession.${listing.profession}`)),
    ...enumNames.map((enumName) => listing[enumName] && t(`trade:${enumName}.${listing[enumName]}`)),
    ...['availableFrom', 'availableUntil'].map(
      (fieldName) => listing[fieldName] && t(fieldName, { date: new Date(listing[fieldName]) }),
    ),
  ].filter(Boolean);
}

export function renderSharePage(config, listing, locale) {
  const t = getTranslator(locale, 'share');
  const url = buildShareUrl(config, listing.id);
  const pay = hasStatedPay(listing) ? formatPay(listing, locale) : null;
  const facts = listFacts(t, listing);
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
