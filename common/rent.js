/** Multiplies a rent into its weekly cost. A day rate counts five working days, and a month 52/12 weeks. */
export const RENT_PERIODS_PER_WEEK = { day: 5, week: 1, month: 12 / 52 };
