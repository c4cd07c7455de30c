const FUTURE_YEAR = new Date().getFullYear() + 1;

function getJuneDate(day) {
  return `${FUTURE_YEAR}-06-${day}`;
}

const GUEST_SPOT = { availableFrom: getJuneDate(15), availableUntil: getJuneDate(20) };

const JOB_CASES = [
  {
    values: { profession: 'barber', employmentType: 'part_time', experienceLevel: 'entry' },
    matches: [
      { profession: 'barber' },
      { profession: ['colorist', 'barber'] },
      { employmentType: 'part_time', experienceLevel: 'entry' },
      { postedWithinDays: 1 },
      { query: 'barbero' },
      { query: 'barbers' },
      { query: 'barber jobs' },
    ],
    mismatches: [
      { profession: 'colorist' },
      { query: 'tattoo jobs' },
      { employmentType: 'booth_rent' },
      { employmentType: 'part_time', experienceLevel: 'years_5_plus' },
      { payType: 'hourly' },
      { kind: 'rental' },
      { lat: 32.78, lng: -96.8 },
    ],
  },
  {
    values: { payType: 'hourly', payMin: 18, payMax: 24.5 },
    matches: [{ payType: 'hourly', minPay: 24.5 }],
    mismatches: [
      { payType: 'hourly', minPay: 25 },
      { payType: 'commission', minPay: 20 },
    ],
  },
  {
    values: { payType: 'hourly', payMin: 18 },
    matches: [{ payType: 'hourly', minPay: 18 }],
    mismatches: [{ payType: 'hourly', minPay: 19 }],
  },
  {
    values: { title: 'Balayage and cut/color', description: 'Tiệm ĐÔNG khách. Joe’s café.' },
    matches: [
      'BALAY',
      'color',
      'dong khach',
      'đông',
      'tiệm'.normalize('NFD'),
      "joe's cafe",
      'joes',
      'juniper balayage',
      '"balayage" & !(cut:*) \\',
      'balayage\0',
      '💈?!',
    ].map((query) => ({ query })),
    mismatches: ['layage', 'balayage tattoo', "'; DROP TABLE listings; --"].map((query) => ({ query })),
  },
  {
    values: { profession: 'other', customProfessionLabel: 'Loctician' },
    matches: [{ query: 'loctician' }],
    mismatches: [{ query: 'other' }],
  },
];

const RENTAL_CASES = [
  {
    values: { spaceType: 'booth', amenities: ['wifi', 'parking'] },
    matches: [
      { spaceType: 'booth' },
      { profession: 'piercer' },
      { amenities: ['parking', 'wifi'] },
      { availableBy: getJuneDate(10) },
      { startDate: getJuneDate(10), endDate: getJuneDate(12) },
    ],
    mismatches: [{ spaceType: 'studio' }, { amenities: ['wifi', 'laundry'] }],
  },
  {
    values: { profession: 'barber' },
    matches: [{ profession: 'barber' }],
    mismatches: [{ profession: 'piercer' }],
  },
  ...[
    { rentAmount: 60, rentPeriod: 'day' },
    { rentAmount: 300, rentPeriod: 'week' },
    { rentAmount: 1300, rentPeriod: 'month' },
  ].map((values) => ({ values, matches: [{ maxWeeklyRent: 300 }], mismatches: [{ maxWeeklyRent: 299.99 }] })),
  {
    values: GUEST_SPOT,
    matches: [
      { availableBy: getJuneDate(15) },
      { startDate: getJuneDate(10), endDate: getJuneDate(15) },
      { startDate: getJuneDate(16), endDate: getJuneDate(17) },
      { startDate: getJuneDate(20), endDate: getJuneDate(25) },
      { startDate: getJuneDate(10), endDate: getJuneDate(25) },
    ],
    mismatches: [
      { availableBy: getJuneDate(14) },
      { startDate: getJuneDate(10), endDate: getJuneDate(14) },
      { startDate: getJuneDate(21) },
    ],
  },
];

function flattenCases(kind, cases) {
  return cases.flatMap(({ values, matches, mismatches }) =>
    [...matches, ...mismatches].map((criteria) => ({
      kind,
      values,
      criteria,
      isMatch: matches.includes(criteria),
    })),
  );
}

/** Whether a listing of `kind` with `values`, at Juniper Salon in Austin, matches a search with `criteria`. */
export const MATCH_CASES = [...flattenCases('job', JOB_CASES), ...flattenCases('rental', RENTAL_CASES)];
