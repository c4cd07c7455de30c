export const shadows = {
  sm: '0 1px 3px rgba(15, 23, 42, 0.05)',
  md: '0 2px 8px rgba(15, 23, 42, 0.08)',
  lg: '0 4px 16px rgba(15, 23, 42, 0.12)',
};
