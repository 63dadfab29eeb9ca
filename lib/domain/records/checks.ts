// What may be stored. Commands and restore both use these, so whatever the app accepts, its backup restores.
// A rule that only new input must meet belongs with its command, or it would refuse records stored earlier.
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { codePointCount } from '@/lib/domain/text/text';
import { isUsableInstant } from '@/lib/domain/time/calendar';
import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_AMOUNT_MINOR,
  MAX_CURRENCY_TOTAL_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRESETS,
} from './limits';
import { type Instant, SOURCES } from './records';

type Problem = string | undefined;

export function amountProblem(minor: number, most = MAX_AMOUNT_MINOR): Problem {
  if (!(minor > 0)) return 'The amount must be more than zero.';
  if (minor > most) return 'The amount is too large.';
  if (!Number.isInteger(minor)) return 'The amount must be a whole number of minor units.';
}

function lengthProblem(text: string, noun: string, most: number): Problem {
  if (text.length > most && codePointCount(text) > most)
    return `The ${noun} is too long: ${codePointCount(text)} of ${most} characters.`;
}

export const nameProblem = (text: string, noun: 'name' | 'label'): Problem =>
  text.trim() ? lengthProblem(text, noun, MAX_NAME_LENGTH) : `Enter a ${noun}.`;

export const noteProblem = (note: string | null) => lengthProblem(note ?? '', 'note', MAX_NOTE_LENGTH);

export const dateProblem = (instant: Instant): Problem =>
  isUsableInstant(instant) ? undefined : `Enter a complete date between ${FIRST_YEAR} and ${LAST_YEAR}.`;

export const spanProblem = (startAt: Instant, deadlineAt: Instant): Problem =>
  startAt >= deadlineAt ? 'The start must be before the deadline.' : undefined;

export const currencyProblem = (code: string): Problem =>
  CURRENCY_CODES.includes(code) ? undefined : 'That is not one of the app’s currencies.';

export const sourceProblem = (source: string): Problem =>
  SOURCES.some((known) => known === source) ? undefined : `The source must be one of ${SOURCES.join(', ')}.`;

export const presetCountProblem = ({ length }: readonly unknown[]): Problem =>
  length > MAX_PRESETS ? `You can have up to ${MAX_PRESETS} presets.` : undefined;

export const totalProblem = (totalMinor: number, currency: string): Problem =>
  totalMinor > MAX_CURRENCY_TOTAL_MINOR
    ? `That would make your total in ${currency} too large to count exactly.`
    : undefined;
