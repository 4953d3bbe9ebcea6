export { offerOnSplash, removeSplashButton as hideSplash } from './splash-button';

/** The page's own shows until the app draws over it. */
export async function holdSplash(): Promise<void> {}
