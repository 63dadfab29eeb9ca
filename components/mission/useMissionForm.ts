import { useAmountReader } from '@/hooks/useAmountReader';
import { useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import { EMPTY_LEDGER, ledgerAtFaceValue, splitLedger } from '@/lib/domain/entries/ledger';
import { currentMission, ledgerOf } from '@/lib/domain/missions/books';
import { deadlineInDays, type MissionDraft, missionProblems, startOf } from '@/lib/domain/missions/mission';
import { carryOverFrom } from '@/lib/domain/missions/placement';
import { amountEditor, type AmountText, NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { atFaceValue } from '@/lib/domain/money/currencies';
import { paceAt } from '@/lib/domain/pace/pace';
import type { Instant, Mission } from '@/lib/domain/records/records';
import { firstProblem } from '@/lib/domain/records/refusal';
import type { TrackerState } from '@/lib/tracker/state';

const DEFAULT_DAYS = 30;

export interface MissionValues {
  name: string;
  /** Until it is typed, an edited mission's target follows the currency at face value. */
  target: AmountText | undefined;
  currency: string;
  deadline: Instant;
  start: Instant | undefined;
  carriesEntries: boolean;
}

export interface MissionFormOptions {
  edited?: Mission;
  prefilled?: Partial<MissionValues>;
  /** Resolves to nothing if the user calls it off. */
  command: (draft: MissionDraft, values: MissionValues) => Promise<TrackerState | undefined>;
  onSaved?: () => void;
}

export function useMissionForm({ edited, prefilled, command, onSaved }: MissionFormOptions) {
  const { format, homeCurrency } = useLocale();
  const state = useTrackerState((whole) => whole);
  const { now } = state;
  const current = currentMission(state);
  const {
    values,
    problems: refused,
    change,
    submit,
  } = useForm<MissionValues>(
    {
      name: edited?.name ?? '',
      target: edited ? undefined : NO_AMOUNT,
      currency: current?.currency ?? homeCurrency,
      deadline: edited?.deadlineAt ?? deadlineInDays(DEFAULT_DAYS, now),
      start: undefined,
      carriesEntries: true,
      ...prefilled,
    },
    // Onboarding has no way out but saving, or a restore that has already asked.
    { guarded: onSaved !== undefined },
  );

  const { name, currency, carriesEntries } = values;
  const faceValue =
    edited && amountEditor(currency, format).of(atFaceValue(edited.targetMinor, edited.currency, currency));
  const targetText = values.target ?? faceValue ?? NO_AMOUNT;
  const target = useAmountReader(currency)(targetText, refused.target);
  const draft = {
    name,
    currency,
    carriesEntries,
    targetMinor: target.minor,
    deadlineAt: values.deadline,
    startOn: values.start,
  };
  const foreseen = missionProblems(draft, now, edited);
  const terms = { ...draft, startAt: startOf(draft, now, edited) };

  const ledger = current ? ledgerOf(state, current.id) : EMPTY_LEDGER;
  const carried =
    current && !edited && !foreseen.start
      ? splitLedger(ledger, carryOverFrom(current, terms, now))[1]
      : EMPTY_LEDGER;
  const opening = carriesEntries ? carried : EMPTY_LEDGER;
  const earnings = edited ? ledgerAtFaceValue(ledger, edited.currency, currency) : opening;

  return {
    values: { ...values, target: targetText },
    change,
    foreseen,
    problems: {
      name: refused.name,
      target: target.problem,
      deadline: foreseen.deadline ?? refused.deadline,
      start: foreseen.start,
    },
    preview: firstProblem({ ...foreseen, name: undefined }) ? null : paceAt(terms, earnings, now),
    carried,
    resetsPresets: !edited && current !== undefined && current.currency !== currency,
    save: () => submit(() => command(draft, { ...values, target: targetText }), onSaved),
  };
}
