import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import { MAX_LENGTH, MIN_PASSWORD_LENGTH, EMAILED_CODE_DIGITS } from './limits';

/** The longest emoji has 15. Only text that is all heaps of accents averages more, and it is costly to keep and to compare. */
const MAX_UNITS_PER_CHARACTER = 16;
/** With the blanks that Unicode files as symbols: Braille's and the musical one. */
const INVISIBLE = /[\s\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\u{1D159}]/gu;
const CONTROL = /[^\P{Cc}\n\t]/gu;
const SEPARATORS = /[\s\p{Default_Ignorable_Code_Point}\p{Pd}\p{Pi}\p{Pf}_.,·'"]/gu;
const DIGIT = /\p{Nd}/u;
const EMOJI = /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[#*0-9]\uFE0F?\u20E3)/u;
const ADDRESS = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const countCharacters: (text: string) => number = countGraphemes;

function lengthFault(text: string, max: number): string | undefined {
  if (text.length <= max) return undefined;
  const room = max * MAX_UNITS_PER_CHARACTER;
  if (countCharacters(text.slice(0, room)) > max) return `can have at most ${max} characters`;
  return text.length > room ? 'has too many accents on its letters' : undefined;
}

function limitLength(label: string, max: number): (text: string, context: z.RefinementCtx) => void {
  return (text, context) => {
    const fault = lengthFault(text, max);
    if (fault) context.addIssue({ code: 'custom', message: `${label} ${fault}`, continue: false });
  };
}

type TextRule = { label: string; max: number; required?: boolean; multiline?: boolean };

/** Free text: kept as typed, but for the ends, control characters and, in one-line fields, line breaks. */
export function typedText({ label, max, required = false, multiline = false }: TextRule): z.ZodString {
  return z
    .string(`${label} must be text`)
    .overwrite((text) =>
      text
        .replace(/\r\n?|\n/g, multiline ? '\n' : ' ')
        .replace(CONTROL, '')
        .trim(),
    )
    .superRefine(limitLength(label, max))
    .refine((text) => !required || text.replace(INVISIBLE, '') !== '', `${label} can't be empty`);
}

/** Unicode keeps each script's digits in runs of ten, so a digit's value is its distance from the run's start. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

/** A code without the spaces, dashes, quotes, full-width letters and other scripts' digits that come with it. */
export function bareCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(/\p{Nd}/gu, digitValue);
}

export const emojiSchema = z
  .string('Choose an emoji')
  .trim()
  .refine((text) => EMOJI.test(text) && !lengthFault(text, 1), 'Choose one emoji');

const EMAIL_HINT = 'Enter an e-mail address such as name@example.com';

export const emailSchema = z
  .string(EMAIL_HINT)
  .max(320, { error: 'That e-mail address is too long', abort: true })
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      .toLowerCase()
      .trim()
      .replace(/^[^<>]*<([^<>]+)>$/, '$1')
      .replace(/^mailto:/, ''),
  )
  .regex(ADDRESS, EMAIL_HINT);

const CODE_HINT = `Enter the ${EMAILED_CODE_DIGITS.short} digits of your code, or all ${EMAILED_CODE_DIGITS.long} of a long one`;

export const signInCodeSchema = z
  .string(CODE_HINT)
  .max(64, { error: CODE_HINT, abort: true })
  .overwrite(bareCode)
  .regex(new RegExp(`^(\\d{${EMAILED_CODE_DIGITS.short}}|\\d{${EMAILED_CODE_DIGITS.long}})$`), CODE_HINT);

/** Normalised, because two keyboards can encode the same accent differently. */
export const passwordSchema = z
  .string('Enter your password')
  .min(1, { error: 'Enter your password', abort: true })
  .superRefine(limitLength('A password', MAX_LENGTH.password))
  .normalize('NFKC');

export const newPasswordSchema = passwordSchema.refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
