import { alerts } from '@/constants/text/alerts';

import { serverAddressSchema } from './server-address';

const refusalOf = (typed: string) => serverAddressSchema.safeParse(typed).error?.issues[0]?.message;

test.each([
  'ours.example',
  ' Ours.Example/ \n',
  'HTTPS://ours.example.',
  'ｏｕｒｓ．ｅｘａｍｐｌｅ',
  '\u200Eours.example',
  'https://ours.example/join#ABC234',
  'Join me with the code ABC234: https://ours.example/join#ABC234. See you!',
])('%j is https://ours.example', (typed) => {
  expect(serverAddressSchema.parse(typed)).toBe('https://ours.example');
});

test('ports and numeric addresses are kept', () => {
  expect(serverAddressSchema.parse('192.168.1.20:4000')).toBe('https://192.168.1.20:4000');
  expect(serverAddressSchema.parse('https://[fd00::1]:4000/')).toBe('https://[fd00::1]:4000');
});

test.each([
  '',
  'two words',
  'ftp://ours.example',
  'ana@ours.example',
  'https://a:b@ours.example',
  'ours.example:99999',
])('%j is refused', (typed) => expect(refusalOf(typed)).toBe(alerts.address.invalid));

test('a release build takes HTTPS only', () => {
  expect(refusalOf('http://192.168.1.20:4000')).toBeUndefined();
  const development = jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  expect(refusalOf('http://192.168.1.20:4000')).toBe(alerts.address.insecure);
  development.restore();
});
