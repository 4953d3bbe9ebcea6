import { getAllTimezones, getCountry } from 'countries-and-timezones';

export type ZoneChoice = { id: string; city: string; countries: string[] };

/** Leaves out spellings such as "US/Pacific" and "Etc/GMT+5", which repeat a city's zone. */
const CITY_ZONE = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function zoneCity(id: string): string {
  return id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Every zone by city. The database files Oslo and many other capitals as aliases, so those are listed too. */
export function listZones(): ZoneChoice[] {
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter(({ name }) => CITY_ZONE.test(name))
    .map(({ name, countries }) => ({
      id: name,
      city: zoneCity(name),
      countries: countries.map((code) => getCountry(code).name),
    }))
    .sort((one, other) => (one.city < other.city ? -1 : 1));
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Zones in which every typed word begins a word, whatever its case and accents. Matching cities come first. */
export function searchZones(zones: readonly ZoneChoice[], query: string): ZoneChoice[] {
  const typed = wordsOf(query);
  const matches = (text: string): boolean => {
    const words = wordsOf(text);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  };
  const found = zones.filter(({ id, countries }) => matches(`${id} ${countries.join(' ')}`));
  return [...found.filter(({ city }) => matches(city)), ...found.filter(({ city }) => !matches(city))];
}
