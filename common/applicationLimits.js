export const MAX_PRIVATE_NOTE_LENGTH = 2000;
export const PORTFOLIO_PREVIEW_COUNT = 4;

export const MAX_INTERVIEW_TIMES = 3;
export const MAX_INTERVIEW_LEAD_DAYS = 90;
export const INTERVIEW_DURATIONS_MINUTES = [15, 30, 60, 90];
export const DEFAULT_INTERVIEW_MINUTES = 30;

/** An application without a response is overdue after this many days. */
export const RESPONSE_DUE_DAYS = 3;
export const RESPONSE_STATS_DAYS = 90;
export const MIN_RESPONSE_STATS_APPLICATIONS = 5;
