import * as screens from './later-screens';

/** A screen that the app can open without. A phone has them all at hand; the web fetches them after its first screen. */
export function later<Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] {
  const all = screens;
  return all[name];
}
