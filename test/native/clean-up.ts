const pending: (() => unknown)[] = [];

/** Runs when the current test ends, the latest first. */
export function cleanUp(work: () => unknown) {
  pending.push(work);
}

export async function runCleanUps() {
  for (const work of pending.splice(0).reverse()) await work();
}
