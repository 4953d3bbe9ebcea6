import { chmodSync, lstatSync, readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'dotenv';

import { SetupError } from '../refusal';

export const ENV_FILE = '.env';

type EnvValues = Record<string, string>;

/** One line, or the several that a quoted value spans. */
const STATEMENT = /^(?:[^\n#=]*=[ \t]*(?:"[^"=]*"|'[^'=]*'))?.*/gm;

function readText(): string {
  try {
    // lstat, so that a link to nothing counts as a file that can't be read.
    if (!lstatSync(ENV_FILE, { throwIfNoEntry: false })) return '';
    return readFileSync(ENV_FILE, 'utf8').replace(/\r\n?/g, '\n');
  } catch (error) {
    throw new SetupError(`${ENV_FILE} is there but can't be read (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** dotenv skips or cuts short what it can't read, without a word. The reason never quotes a value. */
function findLoss(statement: string, earlier: EnvValues): string | undefined {
  const [name, value = statement] = Object.entries(parse(statement))[0] ?? [];
  if (/[\0\uFFFD]/.test(value)) return 'is not UTF-8 text: save the file as UTF-8';
  if (!name) return 'is not a setting: write NAME=value on one line, or begin it with #';
  if (/^[“”„‘’]|^(["'`])(?!.*\1)/s.test(value)) return `needs a plain quote at each end of ${name}'s value, or none`;
  if (value && statement.includes(`${value}#`))
    return `has a # that cuts ${name} short: put the value in quotes, or a space before a comment`;
  if (earlier[name] && earlier[name] !== value) return `sets ${name} a second time: keep one`;
  return undefined;
}

/** What `.env` in the current folder sets. */
export function readEnvFile(): EnvValues {
  const text = readText();
  const values: EnvValues = {};
  for (const { 0: statement, index } of text.matchAll(STATEMENT)) {
    if (/^\s*(#|$)/.test(statement)) continue;
    const loss = findLoss(statement, values);
    if (loss) throw new SetupError(`Line ${text.slice(0, index).split('\n').length} of ${ENV_FILE} ${loss}.`);
    Object.assign(values, parse(statement));
  }
  return values;
}

/** As both dotenv and Compose read it. */
function quoted(value: string): string {
  if (/^[\w@%+=:,./-]+$/.test(value)) return value;
  return value.includes("'") ? `"${value}"` : `'${value}'`;
}

/** An empty value unsets its name. What is replaced stays as a comment, and all else as it is. */
export function updateEnvFile(values: EnvValues): void {
  const kept = readText().replace(STATEMENT, (statement) =>
    Object.keys(parse(statement)).some((name) => name in values) ? statement.replace(/^/gm, '# ') : statement,
  );
  const added = Object.entries(values).flatMap(([name, value]) => (value ? `${name}=${quoted(value)}\n` : []));
  writeFileSync(ENV_FILE, `${kept.trimEnd()}\n\n${added.join('')}`.trimStart(), { flush: true });
  // It may hold the mail password.
  chmodSync(ENV_FILE, 0o600);
}
