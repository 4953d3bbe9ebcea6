import { splitAtLinks } from './links';

test.each([
  ['See https://example.org/album.', ['https://example.org/album']],
  [
    '(http://example.org/a_(b)) and\nHttps://example.org?x=1#y',
    ['http://example.org/a_(b)', 'Https://example.org?x=1#y'],
  ],
  ['💌 https://bücher.example/straße 💌', ['https://bücher.example/straße']],
  ['javascript://example.org/%0Aalert(1) file:///etc/hosts ftp://example.org intent://scan', []],
  ['example.org, mailto:ana@example.org and https://', []],
])('the links in %j are %j, and no character is lost', (text, links) => {
  const pieces = splitAtLinks(text);

  expect(pieces.filter(({ isLink }) => isLink).map((piece) => piece.text)).toEqual(links);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});
