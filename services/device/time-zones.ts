export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Browsers still report these zones by the cities' former names. */
const RENAMED: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
};

export function zoneCity(id: string): string {
  const city = id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return RENAMED[city] ?? city;
}

/** Such as "America/Los Angeles". */
export function zoneLabel(id: string): string {
  return id.slice(0, id.lastIndexOf('/') + 1) + zoneCity(id);
}
