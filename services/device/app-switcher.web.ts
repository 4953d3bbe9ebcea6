/** A page has no say in the picture that the browser takes of it. It can only cover itself once it is hidden. */
export async function hideInAppSwitcher(): Promise<void> {}
