/** A phone app is whole once it is installed, and only a new build updates it. */
export async function keepAppOnDevice(_onUpdateReady: () => void): Promise<void> {}

/** Null where an app can't restart itself. */
export const restartApp: (() => void) | null = null;
