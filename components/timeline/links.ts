import { tokenize } from 'linkifyjs';

const WEB_ADDRESS = /^https?:\/\//i;

/** The text in pieces that join up to it. Only an address that is written out as http or https is a link. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  // The first use of linkify builds its tables, which few timelines need.
  if (!text.includes('://')) return [{ text, isLink: false }];
  return tokenize(text).map(({ t: type, v: piece }) => ({
    text: piece,
    isLink: type === 'url' && WEB_ADDRESS.test(piece),
  }));
}
