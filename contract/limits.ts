/** Lengths in characters as people see them: a family emoji is one. */
export const MAX_LENGTH = {
  displayName: 30,
  statusMessage: 80,
  message: 200,
  memoryTitle: 60,
  memoryNote: 500,
  password: 200,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
/** A long code goes to an address whose short ones are being guessed at. */
export const EMAILED_CODE_DIGITS = { short: 6, long: 16 } as const;
export const SYMBOLS_PER_INVITATION = 6;

export const TAP_LIMIT = { count: 30, windowMs: 60_000, restMs: 10_000 } as const;
export const MAX_RECEIPT_IDS = 1000;

export const FREE_SAVED_STATUSES = 5;
/** Premium's bound, far above any list that could be scrolled through. */
export const MAX_SAVED_STATUSES = 500;
export const PAST_SPACE_DAYS = 30;
export const MAX_TIMELINE_PAGE = 200;

export const PHOTO_LIMIT = { edgePx: 1600, uploadBytes: 15 * 1024 * 1024 } as const;
