/** The mark, a drop that holds a heart, in a 100 × 100 view box. */
export const DROP_PATH = 'M50 15C50 15 25 43 25 60a25 25 0 0 0 50 0C75 43 50 15 50 15Z';
export const HEART_PATH =
  'M50 74C41 67.5 36.5 63 36.5 57.5a7.2 7.2 0 0 1 13.5-3.5 7.2 7.2 0 0 1 13.5 3.5C63.5 63 59 67.5 50 74Z';
