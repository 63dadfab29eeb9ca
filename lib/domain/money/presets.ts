import { amountProblem, presetCountProblem } from '@/lib/domain/records/checks';
import type { Preset } from '@/lib/domain/records/records';
import type { Problems } from '@/lib/domain/records/refusal';

export const presetsFrom = (amounts: readonly number[], newId: () => string): Preset[] =>
  amounts.map((amountMinor, sortOrder) => ({ id: newId(), amountMinor, sortOrder }));

/** Each amount's problem is under its index. */
export const presetProblems = (amounts: readonly number[]): Problems => ({
  count: presetCountProblem(amounts),
  ...Object.fromEntries(
    amounts.map((minor, index) => [
      index,
      amountProblem(minor) ?? (amounts.indexOf(minor) < index ? 'You already have this preset.' : undefined),
    ]),
  ),
});
