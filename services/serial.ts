export type Serial = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs pieces of work one at a time, in the order given. One that fails doesn't hold up the next. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
