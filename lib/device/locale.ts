import { createStore } from 'zustand/vanilla';
import { currencyForRegion } from '@/lib/domain/money/currencies';
import { createFormat } from '@/lib/domain/text/format';
import { DAY } from '@/lib/domain/time/calendar';
import { readRegionalSettings, type RegionalSettings } from './region';

const MONDAY = 1;

const signatureOf = (settings: RegionalSettings) =>
  JSON.stringify([settings, new Date().getTimezoneOffset()]);

const localeFrom = (settings: RegionalSettings) => ({
  signature: signatureOf(settings),
  format: createFormat(settings.languageTag, settings),
  firstWeekday: settings.firstWeekday ?? MONDAY,
  homeCurrency: currencyForRegion(settings.region),
});

export const localeStore = createStore(() => localeFrom(readRegionalSettings()));

/** Hermes keeps 32 ranges of UTC offsets across a zone change (facebook/hermes#1751). This pushes them out. */
function forgetCachedOffsets(): void {
  for (let step = 80; step >= 0; step--) new Date(Date.now() + step * 60 * DAY).getHours();
}

/** Reads the device's zone and locale again, and says whether they changed. */
export function refreshLocale(): boolean {
  forgetCachedOffsets();
  const settings = readRegionalSettings();
  if (signatureOf(settings) === localeStore.getState().signature) return false;
  localeStore.setState(localeFrom(settings));
  return true;
}
