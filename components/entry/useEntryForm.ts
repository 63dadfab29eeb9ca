import { useState } from 'react';
import { goBack } from '@/components/ui/navigation';
import { showToast } from '@/components/ui/Toast';
import { reportFailure, useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useLocale';
import { useTracker } from '@/hooks/useTracker';
import { feelSuccess } from '@/lib/device/haptics';
import { parseAmount } from '@/lib/domain/amount';
import { entryProblems } from '@/lib/domain/entry';
import type { Format } from '@/lib/domain/format';
import { awaitsCelebration } from '@/lib/domain/milestones';
import { outlookText } from '@/lib/domain/paceText';
import { type Entry, type Instant, isCurrent, missionOf } from '@/lib/domain/records';
import { hasProblems, type Problems, Refusal } from '@/lib/domain/refusal';
import { progressOf, requireMission, type TrackerState } from '@/lib/tracker/state';

export interface EntryFormProps {
  /** The entry to change. */
  edited?: Entry;
  /** An entry to log again. */
  repeated?: Entry;
}

function startingValues(state: TrackerState, format: Format, { edited, repeated }: EntryFormProps) {
  const mission = edited ? missionOf(state.missions, edited) : requireMission(state);
  const model = edited ?? repeated;
  // An amount in another currency would be a different sum of money here.
  const keepsAmount = model && missionOf(state.missions, model).currency === mission.currency;
  return {
    mission,
    amountText: keepsAmount ? format.editable(model.amountMinor, mission.currency) : '',
    source: model?.source ?? state.lastSource,
    note: model?.note ?? '',
  };
}

export function useEntryForm(props: EntryFormProps) {
  const { edited } = props;
  const tracker = useTracker();
  const format = useFormat();
  const { run } = useAction();

  const [id] = useState(() => edited?.id ?? tracker.newId());
  const [start] = useState(() => startingValues(tracker.store.getState(), format, props));
  const [amountText, setAmountText] = useState(start.amountText);
  const [source, setSource] = useState(start.source);
  const [note, setNote] = useState(start.note);
  const [occurredAt, setOccurredAt] = useState<Instant>();
  const [attempted, setAttempted] = useState(false);
  const [refused, setRefused] = useState<{ amountText: string; message: string }>();

  const { mission } = start;
  const release = useDiscardGuard(
    amountText !== start.amountText ||
      note !== start.note ||
      source !== start.source ||
      occurredAt !== undefined,
  );

  const amount = parseAmount(amountText, mission.currency, format);
  const problems: Problems = { amount: amount.problem, ...entryProblems({ note, occurredAt }) };
  const refusal = refused?.amountText === amountText ? refused.message : undefined;

  function finish(outcome: string, state: TrackerState) {
    release();
    goBack();
    if (state.milestones.some(awaitsCelebration)) return;
    feelSuccess();
    const outlook = outlookText(progressOf(state).pace, (minor) => format.money(minor, mission.currency));
    showToast(isCurrent(mission) ? `${outcome} ${outlook}.` : outcome);
  }

  function save() {
    if (amount.minor === undefined || hasProblems(problems)) return setAttempted(true);
    const draft = { id, amountMinor: amount.minor, source, note, occurredAt };
    run(
      async () => finish('Saved.', await (edited ? tracker.editEntry(draft) : tracker.logIncome(draft))),
      (error) =>
        error instanceof Refusal ? setRefused({ amountText, message: error.message }) : reportFailure(error),
    );
  }

  return {
    mission,
    values: { amountText, amountMinor: amount.minor, source, note, occurredAt },
    problem: (attempted ? Object.values(problems).find(Boolean) : undefined) ?? refusal,
    setAmountText,
    setSource,
    setNote,
    setOccurredAt,
    save,
    remove: () => run(async () => finish('Entry deleted.', await tracker.deleteEntry(id))),
  };
}
