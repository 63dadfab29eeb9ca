import { type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { scaleDown, scaleUp } from '@/lib/domain/money/arithmetic';
import { amountProblem, nameProblem } from '@/lib/domain/records/checks';
import { MAX_THRESHOLD_MINOR, MILESTONE_TARGET_MULTIPLE } from '@/lib/domain/records/limits';
import type { Instant, Milestone, Mission } from '@/lib/domain/records/records';
import type { Problems } from '@/lib/domain/records/refusal';
import { wordsOf } from '@/lib/domain/text/fold';
import { tidy } from '@/lib/domain/text/text';

/** An automatic milestone's label is also the record of its percent. */
export const AUTOMATIC_LABELS = ['25%', '50%', '75%', '100%'];

const MOST_TICKS = 12;

export type MilestoneDraft = Pick<Milestone, 'label' | 'thresholdMinor'>;

const percentOf = ({ kind, label }: Milestone) => (kind === 'auto' ? parseInt(label, 10) : 0);

/** Lowest first. On a tie an automatic milestone outranks a custom one, and a higher percent a lower. */
const byRank = (a: Milestone, b: Milestone) =>
  a.thresholdMinor - b.thresholdMinor || percentOf(a) - percentOf(b);

export const awaitsCelebration = (milestone: Milestone) =>
  milestone.reachedAt !== null && !milestone.celebrated;

export const asCelebrated = (milestone: Milestone): Milestone =>
  awaitsCelebration(milestone) ? { ...milestone, celebrated: true } : milestone;

/** Adds whichever automatic milestones are missing, and sets all four from the target. */
export function withAutomaticMilestones(
  milestones: readonly Milestone[],
  mission: Mission,
  newId: () => string,
): Milestone[] {
  const missing = AUTOMATIC_LABELS.filter(
    (label) => !milestones.some((milestone) => milestone.kind === 'auto' && milestone.label === label),
  ).map((label): Milestone => ({
    id: newId(),
    missionId: mission.id,
    label,
    kind: 'auto',
    thresholdMinor: 0,
    reachedAt: null,
    celebrated: false,
  }));
  return [...milestones, ...missing].map((milestone) =>
    milestone.kind === 'auto'
      ? { ...milestone, thresholdMinor: scaleUp(mission.targetMinor, percentOf(milestone), 100) }
      : milestone,
  );
}

/** What may have taken earned below a milestone. An edit frees its celebration; a clock put back does not. */
export type MilestoneCause = 'edit' | 'clock';

/** Brings milestones in step with what is earned, in rank order, leaving at most one to celebrate. */
export function evaluateMilestones(
  milestones: readonly Milestone[],
  ledger: Ledger,
  now: Instant,
  cause: MilestoneCause = 'edit',
): Milestone[] {
  const [earnedMinor, withUpcomingMinor] = [totalUpTo(ledger, now), totalUpTo(ledger, Infinity)];
  const evaluated = [...milestones].sort(byRank).map((milestone) => {
    const { thresholdMinor, reachedAt } = milestone;
    if (earnedMinor >= thresholdMinor)
      return reachedAt === null ? { ...milestone, reachedAt: now } : milestone;
    const onlyClockWentBack =
      withUpcomingMinor >= thresholdMinor && (cause === 'clock' || reachedAt === null);
    const celebrated = milestone.celebrated && onlyClockWentBack;
    const unchanged = reachedAt === null && celebrated === milestone.celebrated;
    return unchanged ? milestone : { ...milestone, reachedAt: null, celebrated };
  });
  const highest = evaluated.filter(awaitsCelebration).pop();
  return evaluated.map((milestone) => (milestone === highest ? milestone : asCelebrated(milestone)));
}

export const nextMilestone = (ranked: readonly Milestone[]) =>
  ranked.find(({ reachedAt }) => reachedAt === null);

/** Where the milestones below the target lie on the ring. A crowd of them would hide it, so custom ones yield. */
export function ringTicks(milestones: readonly Milestone[], targetMinor: number): number[] {
  const below = milestones.filter(({ thresholdMinor }) => thresholdMinor < targetMinor);
  return below
    .filter(({ kind }) => kind === 'auto' || below.length <= MOST_TICKS)
    .map(({ thresholdMinor }) => scaleDown(thresholdMinor, 100, targetMinor));
}

export const amountToGo = (milestone: Milestone, earnedMinor: number) =>
  Math.max(0, milestone.thresholdMinor - earnedMinor);

export const customMilestone = (draft: MilestoneDraft, mission: Mission, id: string): Milestone => ({
  id,
  missionId: mission.id,
  label: tidy(draft.label),
  kind: 'custom',
  thresholdMinor: draft.thresholdMinor,
  reachedAt: null,
  celebrated: false,
});

const spelling = (label: string) => wordsOf(label).join('');

export function milestoneProblems(
  { label, thresholdMinor }: MilestoneDraft,
  targetMinor: number,
  others: readonly Milestone[],
): Problems {
  const taken = others.some((other) => spelling(other.label) === spelling(label));
  const tooHigh = thresholdMinor > targetMinor * MILESTONE_TARGET_MULTIPLE;
  return {
    label: taken
      ? 'This mission already has a milestone with that label.'
      : nameProblem(tidy(label), 'label'),
    amount: tooHigh
      ? `A milestone can be at most ${MILESTONE_TARGET_MULTIPLE} times the target.`
      : amountProblem(thresholdMinor, MAX_THRESHOLD_MINOR),
  };
}
