import { useState } from 'react';
import { goBack } from '@/components/ui/navigation';
import { showToast } from '@/components/ui/Toast';
import { useAmountReader } from '@/hooks/useAmountReader';
import { useForm } from '@/hooks/useForm';
import { useFormat, useTypingFormat } from '@/hooks/useLocale';
import { useNow, useTracker, useTrackerState } from '@/hooks/useTracker';
import { feelSuccess } from '@/lib/device/haptics';
import { requireMission } from '@/lib/domain/missions/books';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import { missionForDate } from '@/lib/domain/missions/placement';
import { amountEditor, type AmountText, NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { outlookText } from '@/lib/domain/pace/paceText';
import { dateProblem } from '@/lib/domain/records/checks';
import {
  type Entry,
  type Instant,
  isCurrent,
  missionOf,
  type Source,
  SOURCES,
} from '@/lib/domain/records/records';
import { firstProblem } from '@/lib/domain/records/refusal';
import type { Format } from '@/lib/domain/text/format';
import { isolated } from '@/lib/domain/text/text';
import { progressOf, type TrackerState } from '@/lib/tracker/state';
import type { Tracker } from '@/lib/tracker/tracker';

export interface EntryFormProps {
  /** The entry to change. */
  edited?: Entry;
  /** An entry to log again. */
  repeated?: Entry;
}

interface Values {
  id: string;
  amount: AmountText;
  source: Source;
  note: string;
  /** These two are undefined until the user chooses them. */
  when: Instant | undefined;
  missionId: string | undefined;
}

function startingValues(
  tracker: Tracker,
  format: Format,
  currency: string,
  { edited, repeated }: EntryFormProps,
): Values {
  const { missions, lastEntry } = tracker.store.getState();
  const model = edited ?? repeated;
  // An amount in another currency would be a different sum of money here.
  const keepsAmount = model && missionOf(missions, model).currency === currency;
  return {
    id: edited?.id ?? tracker.newId(),
    amount: keepsAmount
      ? { ...amountEditor(currency, format).of(model.amountMinor), ...(repeated && { suggested: true }) }
      : NO_AMOUNT,
    source: (model ?? lastEntry)?.source ?? SOURCES[0],
    note: model?.note ?? '',
    when: undefined,
    missionId: undefined,
  };
}

export function useEntryForm(props: EntryFormProps) {
  const { edited } = props;
  const tracker = useTracker();
  const [format, typingFormat] = [useFormat(), useTypingFormat()];
  const now = useNow();
  const missions = useTrackerState((state) => state.missions);
  const { currency } = edited ? missionOf(missions, edited) : requireMission({ missions });

  const [start, setStart] = useState(() => startingValues(tracker, typingFormat, currency, props));
  const { values, problems, change, submit, reset } = useForm(start);
  const [savedLast, setSavedLast] = useState<string>();

  const amount = useAmountReader(currency)(values.amount, problems.amount);
  const when = values.when ?? edited?.occurredAt ?? now;
  const missionId = values.missionId ?? edited?.missionId;
  const mission = missionId ? missionOf(missions, { missionId }) : missionForDate(missions, when);
  const namesMission = missionId !== undefined || !isCurrent(mission);

  function store() {
    const { id, source, note } = values;
    const draft = { id, amountMinor: amount.minor, source, note, occurredAt: values.when, missionId };
    return edited ? tracker.editEntry(draft) : tracker.logIncome(draft);
  }

  function savedText(state: TrackerState) {
    const place = isCurrent(mission) ? '' : ` to ${isolated(mission.name)}`;
    return `Saved ${format.money(amount.minor, currency)}${when > state.now ? ' as upcoming' : ''}${place}.`;
  }

  function close(state: TrackerState, outcome: string) {
    goBack();
    if (state.milestones.some(awaitsCelebration)) return;
    feelSuccess();
    const outlook = outlookText(progressOf(state), (minor) => format.money(minor, currency), format);
    showToast(isCurrent(mission) ? `${outcome} ${outlook}.` : outcome);
  }

  async function storeAndStartAnother() {
    setSavedLast(savedText(await store()));
    feelSuccess();
    setStart({ ...values, id: tracker.newId(), amount: NO_AMOUNT, note: '' });
    reset();
  }

  return {
    values,
    amount,
    when,
    mission,
    /** Newest first. There are none while a new entry simply goes to the current mission. */
    missionChoices: missions.filter((other) => namesMission && other.currency === currency).reverse(),
    savedLast,
    problem: amount.problem ?? firstProblem(problems) ?? dateProblem(when),
    change,
    save: () => submit(store, (state) => close(state, savedText(state))),
    saveAndAddAnother: () => submit(storeAndStartAnother),
    remove: () =>
      submit(
        () => tracker.deleteEntry(values.id),
        (state) => close(state, 'Entry deleted.'),
      ),
  };
}
