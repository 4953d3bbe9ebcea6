const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Keeps right-to-left text from reordering the English around it, as a name does to "1:21 AM". The mark in front
 * keeps a line that starts with such a name running left to right.
 */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
