import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { invitationLink, pairingCodeSchema } from './invitation';
import { memoryInputSchema, profileSchema, statusInputSchema } from './requests';
import { emailSchema, emojiSchema, newPasswordSchema, signInCodeSchema } from './text';

const message = (result) => result.error?.issues[0].message;

describe('pasted codes', () => {
  test.each([' 012 345\n', '012-345', '０１２３４５', '٠١٢٣٤٥', '०१२३४५', '\u200e012\u00a0345.', '𝟘𝟙𝟚𝟛𝟜𝟝'])(
    'sign-in code %j',
    (typed) => expect(signInCodeSchema.parse(typed)).toBe('012345'),
  );

  test.each([
    ['abc-234', 'ABC234'],
    [' “abc 234”\r\n', 'ABC234'],
    ['0K1234', 'OKI234'],
    ['ＯＫＩ２３４', 'OKI234'],
    [invitationLink('https://us.example.com:44300', 'OKI234'), 'OKI234'],
    [`PLEASE join me! My code is OKI234.\n${invitationLink('https://us.example.com', 'OKI234')}`, 'OKI234'],
    ['My code is OKI234, see you there', 'OKI234'],
  ])('pairing code %j', (typed, code) => expect(pairingCodeSchema.parse(typed)).toBe(code));

  test.each(['', 'ABC23', 'АВС234', 'ABC234 or DEF567'])('%j is refused with the reason', (typed) =>
    expect(message(pairingCodeSchema.safeParse(typed))).toMatch(/6 characters: Latin letters/),
  );
});

describe('e-mail', () => {
  test.each([' Ana@Example.COM ', 'mailto:ana@example.com', 'Ana <ana@example.com>', '\u200bａｎａ＠example.com\n'])(
    '%j is one address',
    (typed) => expect(emailSchema.parse(typed)).toBe('ana@example.com'),
  );

  test('may be in any script', () => expect(emailSchema.parse('Аня@пример.рф')).toBe('аня@пример.рф'));

  test.each(['ana', 'a@b', 'a@b.c, d@e.f', 'x,ana@example.com', 'a@b.c\r\nBcc: d@e.f', `${'a'.repeat(400)}@b.c`])(
    '%j is refused',
    (typed) => expect(emailSchema.safeParse(typed).success).toBe(false),
  );
});

describe('free text', () => {
  const status = (text) => statusInputSchema.safeParse({ emoji: '🙂', message: text });

  test('a joined emoji counts as one character', () => {
    const full = `${'a'.repeat(79)}👩‍❤️‍👨`;
    expect(status(full).data.message).toBe(full);
    expect(message(status(`a${full}`))).toBe('A status can have at most 80 characters');
  });

  test('a status full of the longest emoji passes, and heaps of accents are refused as that', () => {
    expect(status('👩🏽‍❤️‍💋‍👨🏿'.repeat(80)).success).toBe(true);
    for (const heavy of [`e${'\u0301'.repeat(20_000)}`, `e${'\u0301'.repeat(31)}`.repeat(80)])
      expect(message(status(heavy))).toBe('A status has too many accents on its letters');
  });

  test.each(['\u200b\u3164 ', '\u2800', '\u2800\u{1D159}\ufff9'])('a name of %j alone is empty', (name) =>
    expect(message(profileSchema.shape.displayName.safeParse(name))).toBe("Your name can't be empty"),
  );

  test('line breaks stay in a note and become spaces in a title', () => {
    const typed = ' one\r\ntwo\u0000 ';
    expect(memoryInputSchema.parse({ title: typed, note: typed, date: '2027-01-01' })).toMatchObject({
      title: 'one two',
      note: 'one\ntwo',
    });
  });

  test.each(['❤️', '🇵🇹', '👩🏽‍❤️‍💋‍👨🏿', '1️⃣'])('%s is one emoji', (emoji) => expect(emojiSchema.parse(emoji)).toBe(emoji));
  test.each(['', 'a', '1', '🙂🙂'])('%j is not', (text) => expect(emojiSchema.safeParse(text).success).toBe(false));
});

test('a password keeps its spaces and case, whichever way its accents are encoded', () => {
  expect(newPasswordSchema.parse(' Cafe\u0301 noir ')).toBe(' Café noir ');
  expect(message(newPasswordSchema.safeParse('🙂🙂🙂🙂'))).toBe('Use at least 8 characters');
});

test('a password of one letter and 25,599 accents is refused before it is normalised', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const heavy = `a${'\u0301\u0316'.repeat(12_799)}\u0301`;
  expect(message(newPasswordSchema.safeParse(heavy))).toBe('A password has too many accents on its letters');
  expect(normalize).not.toHaveBeenCalled();
});

test.each([
  [' america/new york ', 'America/New_York'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Mars/Olympus', undefined],
])('time zone %j', (typed, zone) => expect(profileSchema.shape.timeZone.safeParse(typed).data).toBe(zone));
