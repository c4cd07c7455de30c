export const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE = { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 24, bottom: 24 } };
