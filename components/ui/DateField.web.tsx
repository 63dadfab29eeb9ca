import dayjs from 'dayjs';
import { type CSSProperties, useState } from 'react';
import { space } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { isoDate } from '@/lib/domain/calendar';
import type { DateFieldProps } from './DateField';
import { fieldStyles } from './Field';

const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

const { paddingHorizontal: _nativeOnly, ...box } = fieldStyles.box;
const style: CSSProperties = {
  ...box,
  ...fieldStyles.text,
  ...typeScale.caption,
  paddingInline: space.md,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
};

export function DateField({ label, mode, value, onChange, testID }: DateFieldProps) {
  const { type, pattern } = INPUTS[mode];
  const given = Number.isNaN(value) ? '' : dayjs(value).format(pattern);
  // What is typed stays put until the value itself changes, which may be only after a save.
  const [typed, setTyped] = useState({ text: given, over: given });
  if (typed.over !== given) setTyped({ text: given, over: given });

  function change(text: string) {
    setTyped({ text, over: given });
    const local = { date: `${text}T12:00`, time: `${isoDate(value)}T${text}`, datetime: text }[mode];
    onChange(text ? new Date(local).getTime() : NaN);
  }

  return (
    <input
      type={type}
      aria-label={label}
      data-testid={testID}
      value={typed.text}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setTyped({ text: given, over: given })}
      style={style}
    />
  );
}
