import { getCalendars, getLocales } from 'expo-localization';

export interface RegionalSettings {
  languageTag: string;
  region: string | null;
  zone: string | null;
  /** 0 is Sunday. */
  firstWeekday: number | null;
  uses24HourClock: boolean | null;
}

export function readRegionalSettings(): RegionalSettings {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    region: regionCode,
    zone: timeZone,
    firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
    uses24HourClock: uses24hourClock,
  };
}
