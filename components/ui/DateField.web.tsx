import dayjs from 'dayjs';
import { type CSSProperties, useState } from 'react';
import { space } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { isoDate } from '@/lib/domain/time/calendar';
import type { DateFieldProps } from './DateField';
import { fieldStyles } from './Field';

// Without a maximum the year takes six digits, and swallows the hour that is typed after it.
const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD', max: '9999-12-31' },
  time: { type: 'time', pattern: 'HH:mm', max: undefined },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm', max: '9999-12-31T23:59' },
};

const { paddingHorizontal: _nativeOnly, ...box } = fieldStyles.box;
const style: CSSProperties = {
  ...box,
  ...fieldStyles.text,
  ...typeScale.caption,
  // A browser spells out the whole date, which on a narrow phone shares a row with the source.
  fontSize: `min(${typeScale.caption.fontSize}px, 3.7vw)`,
  paddingLeft: space.sm,
  paddingRight: space.xs,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
};

export function DateField({ label, mode, value, onChange, testID }: DateFieldProps) {
  const { type, pattern, max } = INPUTS[mode];
  const given = Number.isNaN(value) ? '' : dayjs(value).format(pattern);
  // What is typed stays put until the value itself changes, which may be only after a save.
  const [typed, setTyped] = useState({ text: given, over: given });
  if (typed.over !== given) setTyped({ text: given, over: given });

  function change(text: string) {
    setTyped({ text, over: given });
    const local = mode === 'time' ? `${isoDate(value)}T${text}` : mode === 'date' ? `${text}T12:00` : text;
    onChange(text ? new Date(local).getTime() : NaN);
  }

  return (
    <input
      type={type}
      max={max}
      aria-label={label}
      data-testid={testID}
      value={typed.text}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setTyped({ text: given, over: given })}
      style={style}
    />
  );
}
