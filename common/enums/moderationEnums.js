export const REPORT_TARGET_TYPES = ['user', 'message', 'listing'];
export const REPORT_REASONS = [
  'scam',
  'harassment',
  'discrimination',
  'sexual_content',
  'misleading',
  'other',
];
export const REPORT_STATUSES = ['open', 'resolved'];
