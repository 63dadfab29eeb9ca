import { getCalendars, getLocales } from 'expo-localization';
import type { DevicePreferences } from '@/lib/domain/text/format';

export interface RegionalSettings extends DevicePreferences {
  languageTag: string;
  region: string | null;
  zone: string | null;
  /** 0 is Sunday. */
  firstWeekday: number | null;
}

export function readRegionalSettings(): RegionalSettings {
  const [{ languageTag, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    region: regionCode,
    zone: timeZone,
    firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
    uses24HourClock: uses24hourClock,
    decimalSeparator,
    groupSeparator: digitGroupingSeparator,
  };
}
