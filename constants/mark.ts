/** The app's mark, a heart with a tap's ripples, on a square of 100 units. The icon script draws it too. */
export const HEART_PATH =
  'M50 69C48.6 69 47.4 68.3 46 67.2C38.6 61.5 30 54.6 30 45.2C30 38.5 34.9 34 40.7 34C44.7 34 47.9 36.1 50 39.5C52.1 36.1 55.3 34 59.3 34C65.1 34 70 38.5 70 45.2C70 54.6 61.4 61.5 54 67.2C52.6 68.3 51.4 69 50 69Z';

/** The square that the heart alone fills. */
export const HEART_BOX = '30 30 40 40';

/** One arc for each partner, leaving the heart on either side. */
export const RIPPLE_PATHS = [
  { d: 'M25 29A32.6 32.6 0 0 0 25 71M75 29A32.6 32.6 0 0 1 75 71', opacity: 0.75 },
  { d: 'M13.5 27A43.1 43.1 0 0 0 13.5 73M86.5 27A43.1 43.1 0 0 1 86.5 73', opacity: 0.38 },
] as const;

export const RIPPLE_WIDTH = 3.6;
