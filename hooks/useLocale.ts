import { useStore } from 'zustand';
import { localeStore } from '@/lib/device/locale';
import { displayFormat, type Money } from '@/lib/domain/text/format';
import { useMission, useTrackerState } from './useTracker';

export const useLocale = () => useStore(localeStore);

/** Writes no amounts while the user has them hidden. */
export const useFormat = () =>
  displayFormat(
    useTypingFormat(),
    useTrackerState((state) => state.settings.amountsHidden),
  );

/** For an amount that is being typed, which shows even while the others are hidden. */
export const useTypingFormat = () => useLocale().format;

/** Formats amounts in the current mission's currency. */
export function useMoney(): Money {
  const format = useFormat();
  const { currency } = useMission();
  return (minor) => format.money(minor, currency);
}
