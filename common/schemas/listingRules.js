import * as z from 'zod';
import { buildIssue } from './baseSchemas.js';

/** Returns a check that runs once all `fieldNames` are valid on their own, and reports at the first of them. */
function buildCheck({ fieldNames, code, message, isSatisfied }) {
  return z.refine(isSatisfied, {
    ...buildIssue(code, message, fieldNames[0]),
    when: ({ issues }) => issues.every((issue) => !fieldNames.includes(issue.path[0])),
  });
}

function isOrdered(lowerBound, upperBound) {
  return lowerBound == null || upperBound == null || lowerBound <= upperBound;
}

function buildCommissionRule(fieldName) {
  return {
    fieldNames: [fieldName, 'payType'],
    code: 'commission_range',
    message: `${fieldName} must be between 1 and 100 when payType is "commission"`,
    isSatisfied: ({ payType, [fieldName]: percent }) =>
      payType !== 'commission' || (isOrdered(1, percent) && isOrdered(percent, 100)),
  };
}

export const JOB_CHECKS = [
  {
    fieldNames: ['payType'],
    code: 'pay_type_required',
    message: 'payType is required with payMin or payMax',
    isSatisfied: ({ payType, payMin, payMax }) => payType != null || (payMin == null && payMax == null),
  },
  buildCommissionRule('payMin'),
  buildCommissionRule('payMax'),
  {
    fieldNames: ['payMax', 'payMin'],
    code: 'pay_range',
    message: 'payMax must not be less than payMin',
    isSatisfied: ({ payMin, payMax }) => isOrdered(payMin, payMax),
  },
  {
    fieldNames: ['rentPeriod', 'payType'],
    code: 'required',
    message: 'rentPeriod is required when payType is "rent"',
    isSatisfied: ({ payType, rentPeriod }) => payType !== 'rent' || rentPeriod != null,
  },
].map(buildCheck);

export const RENTAL_CHECKS = [
  {
    fieldNames: ['availableUntil', 'availableFrom'],
    code: 'availability_range',
    message: 'availableUntil must not precede availableFrom',
    isSatisfied: ({ availableFrom, availableUntil }) => isOrdered(availableFrom, availableUntil),
  },
].map(buildCheck);
