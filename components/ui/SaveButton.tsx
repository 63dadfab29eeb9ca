import { useTypingFormat } from '@/hooks/useLocale';
import { Button, type ButtonProps } from './Button';

interface SaveButtonProps extends Omit<ButtonProps, 'label'> {
  amountMinor: number | undefined;
  currency: string;
}

/** Repeats the amount as it was understood, so that a misreading is seen before it is stored. */
export function SaveButton({ amountMinor, currency, ...button }: SaveButtonProps) {
  const format = useTypingFormat();
  return (
    <Button large label={amountMinor ? `Save ${format.money(amountMinor, currency)}` : 'Save'} {...button} />
  );
}
