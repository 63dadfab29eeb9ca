import type { RegionalSettings } from './region';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function readRegionalSettings(): RegionalSettings {
  // Chromium on a system with no locale reports "en-US@posix", which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeek = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    region: locale.region ?? null,
    zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    firstWeekday: locale.getWeekInfo ? locale.getWeekInfo().firstDay % 7 : null,
  };
}
