import { parseAmount } from '@chairwell/common/amounts.js';
import { suggestExpiryDate } from '@chairwell/common/listingExpiry.js';

const AMOUNT_FIELD_NAMES = ['payMin', 'payMax', 'guaranteedWeeklyPay', 'productChargePercent', 'rentAmount'];

const DEFAULT_VALUES = {
  status: 'draft',
  kind: 'job',
  title: '',
  description: '',
  profession: null,
  customProfessionLabel: '',
  photoMediaIds: [],
  employmentType: null,
  experienceLevel: null,
  payType: null,
  resumeRequired: false,
  workerClassification: null,
  benefits: [],
  spaceType: null,
  rentPeriod: 'week',
  availableFrom: null,
  availableUntil: null,
  amenities: [],
};

function mapFields(fieldNames, getValue) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, getValue(fieldName)]));
}

/** Returns the editor's initial values, with a default for each field that `listing` lacks. */
export function buildPostingFormValues(listing, businesses) {
  const business = businesses.find(({ id }) => id === listing.businessId) ?? businesses[0];
  return {
    ...mapFields(Object.keys(DEFAULT_VALUES), (fieldName) => listing[fieldName] ?? DEFAULT_VALUES[fieldName]),
    ...mapFields(AMOUNT_FIELD_NAMES, (fieldName) => String(listing[fieldName] ?? '')),
    businessId: business.id,
    expiresOn: suggestExpiryDate(listing.expiresOn, business.timeZone),
  };
}

export function buildListingInput(formValues) {
  return {
    ...formValues,
    // The field is hidden for any other profession, so it could not show an error.
    customProfessionLabel: formValues.profession === 'other' ? formValues.customProfessionLabel : null,
    ...mapFields(AMOUNT_FIELD_NAMES, (fieldName) => parseAmount(formValues[fieldName])),
  };
}
