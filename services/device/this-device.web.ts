export const CAN_CHOOSE_SERVER = false;

export const INSTALLED = matchMedia('(display-mode: standalone)').matches;

// An iPad calls itself a Mac.
const onIos =
  /iPhone|iPad/.test(navigator.userAgent) || (/Mac/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);

export const IOS_WEB_APP = onIos ? (INSTALLED ? 'home-screen' : 'tab') : null;

export function builtInServerUrl(): string {
  return window.location.origin;
}

// Each browser also names those that it descends from, so the order matters.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrom|CriOS/, Safari: /Safari/ };
const SYSTEMS = { Android: /Android/, iPhone: /iPhone/, iPad: /iPad/, Mac: /Mac/, Windows: /Windows/, Linux: /Linux/ };

function firstMatch(names: Record<string, RegExp>): string | undefined {
  return Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
}

export function deviceName(): string {
  return [firstMatch(BROWSERS) ?? 'Browser', firstMatch(SYSTEMS)].filter(Boolean).join(', ');
}
