import {
  AMENITIES,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  PAY_TYPES,
  PROFESSIONS,
  SPACE_TYPES,
} from '@chairwell/common/enums/listingEnums.js';

/** The filters that select enum values. `enumName` locates their labels in the `trade` namespace. */
export const ENUM_FILTERS = {
  profession: { enumName: 'profession', values: PROFESSIONS },
  employmentType: { enumName: 'employmentType', values: EMPLOYMENT_TYPES },
  experienceLevel: { enumName: 'experienceLevel', values: EXPERIENCE_LEVELS },
  payType: { enumName: 'payType', values: PAY_TYPES },
  spaceType: { enumName: 'spaceType', values: SPACE_TYPES },
  amenities: { enumName: 'amenity', values: AMENITIES },
};

// Home shows each of these in a control of its own.
const UNCOUNTED_CRITERIA = ['kind', 'lat', 'lng', 'radiusKm', 'query'];

export function countFilters(criteria) {
  return Object.keys(criteria).filter((name) => !UNCOUNTED_CRITERIA.includes(name)).length;
}
