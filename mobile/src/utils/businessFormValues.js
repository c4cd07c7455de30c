// The form's `addressLabel` holds the whole location, so that the schema's error for it appears at that field.
const EMPTY_FORM_VALUES = { name: '', type: null, addressLabel: null, description: '', photoMediaIds: [] };

export function buildBusinessFormValues(business) {
  if (!business) {
    return EMPTY_FORM_VALUES;
  }
  const { name, type, description, photoMediaIds } = business;
  const { addressLabel: label, lat, lng, countryCode, timeZone } = business;
  return { name, type, addressLabel: { label, lat, lng, countryCode, timeZone }, description, photoMediaIds };
}

export function buildBusinessInput({ addressLabel: location, ...values }) {
  return { ...location, ...values, addressLabel: location?.label };
}
