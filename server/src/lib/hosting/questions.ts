import { createInterface } from 'node:readline';

import { input, password } from '@inquirer/prompts';
import type * as z from 'zod';

import { SetupError } from '../refusal';

/** Asks until the schema takes the answer, and gives what it makes of it. */
export type Ask = (message: string, schema: z.ZodType<string>, options?: { secret: true }) => Promise<string>;

function complaintAbout(answer: string, schema: z.ZodType): string | undefined {
  return schema.safeParse(answer.trim()).error?.issues[0]?.message.replace(/^(must|has) /, 'It $1 ');
}

const askAtTerminal: Ask = async (message, schema, options) => {
  const question = { message, validate: (answer: string) => complaintAbout(answer, schema) ?? true };
  const answer = await (options?.secret ? password({ ...question, mask: true }) : input(question)).catch(() => {
    throw new SetupError('Cancelled. Nothing was written.');
  });
  return schema.parse(answer.trim());
};

/** One answer a line. A script can't be asked again, so a wrong one ends it. */
function askFromPipe(): Ask {
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity })[Symbol.asyncIterator]();
  return async (message, schema) => {
    console.log(message);
    const answer: string = (await lines.next()).value ?? '';
    const complaint = complaintAbout(answer, schema);
    if (complaint) throw new SetupError(`${message} ${complaint}. Nothing was written.`);
    return schema.parse(answer.trim());
  };
}

export function startAsking(): Ask {
  return process.stdin.isTTY ? askAtTerminal : askFromPipe();
}
