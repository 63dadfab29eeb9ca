import { dequal } from 'dequal/lite';
import { ledgerAtFaceValue } from '@/lib/domain/entries/ledger';
import { ledgerOf, refuseOversizedTotal, requireMission } from '@/lib/domain/missions/books';
import { atFaceValue, minorPerUnit, startingPresets, toDecimalText } from '@/lib/domain/money/currencies';
import { presetsFrom } from '@/lib/domain/money/presets';
import { MAX_AMOUNT_MINOR, MAX_THRESHOLD_MINOR } from '@/lib/domain/records/limits';
import type { Entry } from '@/lib/domain/records/records';
import { refuseProblems } from '@/lib/domain/records/refusal';
import { isoDate } from '@/lib/domain/time/calendar';
import type { EntryRepository } from '@/lib/storage/entries';
import { type TrackerState, withLedger } from './state';

async function rescale(state: TrackerState, entries: EntryRepository, from: string): Promise<TrackerState> {
  const { id, currency: to } = requireMission(state);
  const [fromUnit, toUnit] = [minorPerUnit(from), minorPerUnit(to)];
  const refuse = (reason: string) =>
    refuseProblems({ currency: `The currency cannot change: ${reason} in ${to}.` });
  const described = (entry: Entry) =>
    `the entry of ${toDecimalText(entry.amountMinor, from)} on ${isoDate(entry.occurredAt)}`;

  const withCents = await entries.firstNotMultipleOf(id, Math.max(1, fromUnit / toUnit));
  if (withCents) refuse(`${described(withCents)} would lose its cents`);
  const oversized = await entries.firstAbove(id, atFaceValue(MAX_AMOUNT_MINOR, to, from));
  if (oversized) refuse(`${described(oversized)} would be too large`);

  const milestones = state.milestones.map((milestone) =>
    milestone.kind === 'custom'
      ? { ...milestone, thresholdMinor: atFaceValue(milestone.thresholdMinor, from, to) }
      : milestone,
  );
  if (milestones.some(({ thresholdMinor }) => thresholdMinor > MAX_THRESHOLD_MINOR))
    refuse('a milestone would be too large');

  const presets = state.presets
    .map((preset) => ({ ...preset, amountMinor: atFaceValue(preset.amountMinor, from, to) }))
    // Rounding up can make two presets equal.
    .filter((preset, _, all) => preset === all.find(({ amountMinor }) => amountMinor === preset.amountMinor));
  if (presets.some(({ amountMinor }) => amountMinor > MAX_AMOUNT_MINOR))
    refuse('a preset would be too large');

  await entries.rescale(id, toUnit, fromUnit, state.now);
  const ledger = ledgerAtFaceValue(ledgerOf(state, id), from, to);
  return { ...withLedger(state, id, ledger), milestones, presets, lastEntry: await entries.last() };
}

/** Carries entries, custom milestones and the user's own presets into the mission's new currency at face value. */
export async function followCurrency(
  state: TrackerState,
  entries: EntryRepository,
  from: string,
  newId: () => string,
) {
  const to = requireMission(state).currency;
  if (to === from) return state;
  const changed = minorPerUnit(from) === minorPerUnit(to) ? state : await rescale(state, entries, from);
  refuseOversizedTotal(changed, to, 'currency');
  const untouched = dequal(
    state.presets.map(({ amountMinor }) => amountMinor),
    startingPresets(from),
  );
  return untouched ? { ...changed, presets: presetsFrom(startingPresets(to), newId) } : changed;
}
