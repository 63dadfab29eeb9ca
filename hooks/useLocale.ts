import { useStore } from 'zustand';
import { localeStore } from '@/lib/device/locale';
import { useMission } from './useTracker';

export const useLocale = () => useStore(localeStore);

export const useFormat = () => useLocale().format;

/** Formats amounts in the current mission's currency. */
export function useMoney() {
  const format = useFormat();
  const { currency } = useMission();
  return (minor: number) => format.money(minor, currency);
}
