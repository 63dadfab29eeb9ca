import { useFormat } from '@/hooks/useLocale';
import { Button } from './Button';

interface SaveButtonProps {
  amountMinor: number | undefined;
  currency: string;
  onPress: () => void;
  testID: string;
}

/** Repeats the amount as it was understood, so that a misreading is seen before it is stored. */
export function SaveButton({ amountMinor, currency, ...button }: SaveButtonProps) {
  const format = useFormat();
  return (
    <Button large label={amountMinor ? `Save ${format.money(amountMinor, currency)}` : 'Save'} {...button} />
  );
}
