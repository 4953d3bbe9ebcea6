import { rawTimeZones } from '@vvo/tzdb';

import { zoneCity } from './time-zones';

export type ZoneChoice = {
  id: string;
  /** Every zone that keeps the same time in that country, and their former names. */
  group: string[];
  /** The zone's own first, then its largest. */
  cities: string[];
  country?: string;
};

const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  KR: ['Korea'],
  NL: ['Netherlands', 'Holland'],
  US: ['USA', 'America', 'United States of America'],
};

/** In a country with several zones, these are where most people live. */
const POPULOUS =
  /\/(New_York|Chicago|Los_Angeles|Toronto|Mexico_City|Sao_Paulo|Santiago|Guayaquil|Lisbon|Madrid|Moscow|Kyiv|Shanghai|Ulaanbaatar|Jakarta|Sydney|Auckland)$/;

/** Words in lower case without accents, each after a space, so that `includes` finds only the start of one. */
function plain(text: string): string {
  const bare = text.normalize('NFKD').replace(/[\p{M}.]/gu, '');
  return ` ${bare
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()}`;
}

type Indexed = { choice: ZoneChoice; cities: string[]; countries: string[]; all: string };

function index(choice: ZoneChoice, countryNames: string[], otherNames: string[]): Indexed {
  const cities = choice.cities.map(plain);
  const countries = countryNames.map(plain);
  return { choice, cities, countries, all: [...cities, ...countries, ...otherNames.map(plain)].join('') };
}

let zones: Indexed[] | undefined;

function listZones(): Indexed[] {
  const inCountries = rawTimeZones.map(
    ({ name, group, mainCities, countryName, countryCode, alternativeName, abbreviation }) =>
      index(
        {
          id: name,
          group,
          cities: [
            zoneCity(name),
            ...mainCities.filter((city) => city && !plain(city).startsWith(plain(zoneCity(name)))),
          ],
          country: countryName,
        },
        [countryName, countryCode, ...(OTHER_COUNTRY_NAMES[countryCode] ?? [])],
        [...group, alternativeName, abbreviation],
      ),
  );
  const utc = index({ id: 'UTC', group: ['UTC', 'Etc/UTC'], cities: ['UTC'] }, [], ['Coordinated Universal Time']);
  return [...inCountries, utc].sort((one, other) => (one.all < other.all ? -1 : 1));
}

/** From the best kind of match to the loosest. */
const MATCHES: ((zone: Indexed, typed: string) => boolean)[] = [
  ({ countries }, typed) => countries.includes(typed),
  ({ cities }, typed) => cities[0] === typed,
  ({ cities }, typed) => cities.includes(typed),
  ({ cities }, typed) => cities.slice(0, 1).some((name) => name.startsWith(typed)),
  ({ cities, countries }, typed) => [...cities, ...countries].some((name) => name.startsWith(typed)),
  ({ all }, typed) => typed.split(' ').every((word) => all.includes(` ${word}`)),
  // "New Delhi" finds Delhi.
  ({ cities }, typed) => cities.some((name) => `${typed} `.includes(`${name} `)),
];

function scoreOf(zone: Indexed, typed: string): number {
  const score = MATCHES.reduce((sum, match) => sum * 2 + Number(match(zone, typed)), 0);
  return score > 0 && POPULOUS.test(zone.choice.id) ? score + 0.5 : score;
}

/** By city, country or zone name, whatever the case and accents. Among equals, the zone that covers most is first. */
export function searchZones(query: string): ZoneChoice[] {
  zones ??= listZones();
  const typed = plain(query);
  if (!typed.trim()) return zones.map(({ choice }) => choice);
  return zones
    .map((zone) => ({ choice: zone.choice, score: scoreOf(zone, typed) }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score || other.choice.group.length - one.choice.group.length)
    .map(({ choice }) => choice);
}
