export type LaterScreens = typeof import('./later-screens');

let fetched: LaterScreens | undefined;

export function laterScreens(): LaterScreens | undefined {
  return fetched;
}

export async function fetchLaterScreens(): Promise<LaterScreens> {
  fetched = await import(/* webpackChunkName: 'later-screens' */ './later-screens');
  return fetched;
}
