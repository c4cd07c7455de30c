import { renderView } from './renderView.js';

const SCHEMA_EMPLOYMENT_TYPES = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  commission: 'OTHER',
  booth_rent: 'CONTRACTOR',
  contract: 'CONTRACTOR',
  freelance: 'CONTRACTOR',
  apprenticeship: 'INTERN',
};

// A commission is a percentage and rent is a cost, so neither is a salary.
const SALARY_UNITS = { hourly: 'HOUR', salary: 'YEAR' };

function buildBaseSalary({ payType, payMin, payMax, currency }) {
  const unitText = SALARY_UNITS[payType];
  if (!unitText || (payMin === null && payMax === null)) {
    return undefined;
  }
  const amounts =
    payMin === payMax ? { value: payMin } : { minValue: payMin ?? undefined, maxValue: payMax ?? undefined };
  return {
    '@type': 'MonetaryAmount',
    currency,
    value: { '@type': 'QuantitativeValue', ...amounts, unitText },
  };
}

/** Returns the job's schema.org JobPosting as JSON that is safe inside a script element. */
export function serializeJobPosting(listing, { summary, url }) {
  const descriptionLines = [summary, ...listing.description.split('\n')].filter((line) => line.trim());
  const jobPosting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url,
    title: listing.title,
    // Google reads this property as HTML.
    description: renderView('paragraphs', { lines: descriptionLines }),
    datePosted: listing.publishedAt,
    validThrough: listing.expiresAt,
    employmentType: SCHEMA_EMPLOYMENT_TYPES[listing.employmentType],
    baseSalary: buildBaseSalary(listing),
    hiringOrganization: { '@type': 'Organization', name: listing.business.name },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        streetAddress: listing.addressLabel,
        addressCountry: listing.countryCode,
      },
      geo: { '@type': 'GeoCoordinates', latitude: listing.lat, longitude: listing.lng },
    },
  };
  return JSON.stringify(jobPosting).replaceAll('<', '\\u003c');
}
