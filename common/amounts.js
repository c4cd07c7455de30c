const UNIT_PATTERN = /[A-Z]{0,2}\p{Sc}|[đ%]/gu;
const FRACTION_PATTERN = /[.,](\d{0,2})$/;
// The middle groups have two digits in India: "1,20,000".
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’\s])(\d{2,3}\2)*\d{3})$/;

/**
 * Reads an amount as people type it in any locale: "$1,200", "1.200", "22,50", "45%". An amount has at most
 * two decimals, so a separator before three digits always groups thousands. Returns null for blank `text`, and
 * NaN for text that is not one amount.
 */
export function parseAmount(text) {
  if (text.trim() === '') {
    return null;
  }
  const numberText = text.replace(UNIT_PATTERN, ' ').trim();
  const [integerText, fractionDigits = ''] = numberText.split(FRACTION_PATTERN);
  if (!INTEGER_PATTERN.test(integerText)) {
    return NaN;
  }
  return Number(`${integerText.replace(/\D/g, '')}.${fractionDigits}`);
}
