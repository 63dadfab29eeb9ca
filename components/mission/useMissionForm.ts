import { router } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/components/ui/Dialog';
import { reportFailure, useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useNow, useTracker, useTrackerState } from '@/hooks/useTracker';
import { parseAmount } from '@/lib/domain/amount';
import { currentMission, ledgerOf } from '@/lib/domain/books';
import { atFaceValue } from '@/lib/domain/currencies';
import type { Format } from '@/lib/domain/format';
import { EMPTY_LEDGER, ledgerAtFaceValue } from '@/lib/domain/ledger';
import { deadlineInDays, missionProblems, startOf } from '@/lib/domain/mission';
import { paceAt } from '@/lib/domain/pace';
import type { Instant, Mission } from '@/lib/domain/records';
import { hasProblems, type Problems, Refusal } from '@/lib/domain/refusal';

const DEFAULT_DAYS = 30;
const EXTENSION_DAYS = 7;

export interface MissionFormOptions {
  edited?: Mission;
  /** Starts with a deadline a week away, in place of the one that has passed. */
  extending?: boolean;
  /** A new mission's currency, where the user has already chosen one. */
  currency?: string;
  onSaved?: () => void;
}

interface Values {
  name: string;
  targetText: string;
  currency: string;
  deadlineAt: Instant;
  startOn?: Instant;
}

function confirmFaceValue({ targetMinor, currency: from }: Mission, to: string, format: Format) {
  const example = `${format.money(targetMinor, from)} becomes ${format.money(atFaceValue(targetMinor, from, to), to)}`;
  return confirm({
    title: `Change currency to ${to}?`,
    message: `No exchange rate is applied. The target, entries, milestones and presets keep their face value: ${example}.`,
    confirmLabel: 'Change currency',
  });
}

export function useMissionForm({
  edited,
  extending,
  currency: offeredCurrency,
  onSaved,
}: MissionFormOptions) {
  const tracker = useTracker();
  const { format, homeCurrency } = useLocale();
  const now = useNow();
  const current = useTrackerState(currentMission);
  const ledger = useTrackerState((state) => (edited ? ledgerOf(state, edited.id) : EMPTY_LEDGER));
  const { run } = useAction();

  const [changes, setChanges] = useState<Partial<Values>>({});
  const [attempted, setAttempted] = useState(false);
  // Onboarding has no way out but saving, or a restore that has already asked.
  const release = useDiscardGuard(onSaved !== undefined && Object.keys(changes).length > 0);

  const currency = changes.currency ?? offeredCurrency ?? current?.currency ?? homeCurrency;
  const values: Values = {
    name: edited?.name ?? '',
    targetText: edited
      ? format.editable(atFaceValue(edited.targetMinor, edited.currency, currency), currency)
      : '',
    deadlineAt:
      edited && !extending
        ? edited.deadlineAt
        : deadlineInDays(extending ? EXTENSION_DAYS : DEFAULT_DAYS, now),
    currency,
    ...changes,
  };

  const target = parseAmount(values.targetText, currency, format);
  const draft = { ...values, targetMinor: target.minor ?? 0 };
  const problems: Problems = { ...missionProblems(draft, now, edited), target: target.problem };
  const earnings = ledgerAtFaceValue(ledger, edited?.currency ?? currency, currency);
  const previewable = !hasProblems({ ...problems, name: undefined });

  async function handleFailure(error: unknown) {
    if (!(error instanceof Refusal && error.field === 'currency')) return reportFailure(error);
    const startAfresh = await confirm({
      title: 'Nothing was changed',
      message: `${error.message} You can start a new mission in ${currency} instead, and keep these entries in History.`,
      confirmLabel: 'Start new mission',
    });
    if (!startAfresh) return;
    release();
    router.replace({ pathname: '/mission/new', params: { currency } });
  }

  function save() {
    if (hasProblems(problems)) return setAttempted(true);
    run(async () => {
      if (edited && edited.currency !== currency && !(await confirmFaceValue(edited, currency, format)))
        return;
      await (edited ? tracker.editMission(draft) : tracker.startMission(draft));
      release();
      onSaved?.();
    }, handleFailure);
  }

  return {
    values,
    change: (changed: Partial<Values>) => setChanges((earlier) => ({ ...earlier, ...changed })),
    problems,
    attempted,
    preview: previewable ? paceAt({ ...draft, startAt: startOf(draft, now, edited) }, earnings, now) : null,
    resetsPresets: !edited && current !== undefined && current.currency !== currency,
    save,
  };
}
