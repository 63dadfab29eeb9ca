import { ledgerOf, refuseOversizedTotal } from '@/lib/domain/books';
import { isoDate } from '@/lib/domain/calendar';
import { atFaceValue, minorPerUnit, toDecimalText } from '@/lib/domain/currencies';
import { ledgerAtFaceValue } from '@/lib/domain/ledger';
import { MAX_AMOUNT_MINOR, MAX_THRESHOLD_MINOR } from '@/lib/domain/limits';
import type { Entry } from '@/lib/domain/records';
import { Refusal } from '@/lib/domain/refusal';
import type { Repository } from '@/lib/storage/repository';
import { requireMission, type TrackerState, withLedger } from './state';

async function rescale(state: TrackerState, repository: Repository, from: string): Promise<TrackerState> {
  const { id, currency: to } = requireMission(state);
  const [fromUnit, toUnit] = [minorPerUnit(from), minorPerUnit(to)];
  const refusal = (reason: string) =>
    new Refusal(`The currency cannot change: ${reason} in ${to}.`, 'currency');
  const described = (entry: Entry) =>
    `the entry of ${toDecimalText(entry.amountMinor, from)} on ${isoDate(entry.occurredAt)}`;

  const withCents = await repository.entries.firstNotMultipleOf(id, Math.max(1, fromUnit / toUnit));
  if (withCents) throw refusal(`${described(withCents)} would lose its cents`);
  const oversized = await repository.entries.firstAbove(id, atFaceValue(MAX_AMOUNT_MINOR, to, from));
  if (oversized) throw refusal(`${described(oversized)} would be too large`);

  const milestones = state.milestones.map((milestone) =>
    milestone.kind === 'custom'
      ? { ...milestone, thresholdMinor: atFaceValue(milestone.thresholdMinor, from, to) }
      : milestone,
  );
  if (milestones.some(({ thresholdMinor }) => thresholdMinor > MAX_THRESHOLD_MINOR))
    throw refusal('a milestone would be too large');

  const presets = state.presets
    .map((preset) => ({ ...preset, amountMinor: atFaceValue(preset.amountMinor, from, to) }))
    // Rounding up can make two presets equal.
    .filter((preset, _, all) => preset === all.find(({ amountMinor }) => amountMinor === preset.amountMinor));
  if (presets.some(({ amountMinor }) => amountMinor > MAX_AMOUNT_MINOR))
    throw refusal('a preset would be too large');

  await repository.entries.rescale(id, toUnit, fromUnit, state.now);
  const ledger = ledgerAtFaceValue(ledgerOf(state, id), from, to);
  return { ...withLedger(state, id, ledger), milestones, presets };
}

/** Carries entries, custom milestones and presets into the mission's new currency at face value. */
export async function followCurrency(state: TrackerState, repository: Repository, from: string) {
  const to = requireMission(state).currency;
  const changed = minorPerUnit(from) === minorPerUnit(to) ? state : await rescale(state, repository, from);
  refuseOversizedTotal(changed, to, 'currency');
  return changed;
}
