/** Animation durations, in milliseconds. */
export const durations = { short: 180, medium: 300 };
