import { scaleUp } from './arithmetic';
import { MILESTONE_TARGET_MULTIPLE } from './limits';
import { nameProblem } from './mission';
import type { Instant, Milestone, Mission } from './records';
import type { Problems } from './refusal';

/** An automatic milestone's label is also the record of its percent. */
export const AUTOMATIC_LABELS = ['25%', '50%', '75%', '100%'];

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

/**
 * Brings milestones in step with what is earned, in rank order, leaving at most one to celebrate.
 * One that does not change keeps its identity, which tells the caller what to store.
 */
export function evaluateMilestones(
  milestones: readonly Milestone[],
  earnedMinor: number,
  now: Instant,
): Milestone[] {
  const evaluated = [...milestones].sort(byRank).map((milestone) => {
    const reached = earnedMinor >= milestone.thresholdMinor;
    if (reached === (milestone.reachedAt !== null)) return milestone;
    return { ...milestone, reachedAt: reached ? now : null, celebrated: false };
  });
  const highest = evaluated.filter(awaitsCelebration).pop();
  return evaluated.map((milestone) => (milestone === highest ? milestone : asCelebrated(milestone)));
}

export const nextMilestone = (ranked: readonly Milestone[]) =>
  ranked.find(({ reachedAt }) => reachedAt === null);

export const amountToGo = (milestone: Milestone, earnedMinor: number) =>
  Math.max(0, milestone.thresholdMinor - earnedMinor);

export function milestoneProblems({ label, thresholdMinor }: MilestoneDraft, targetMinor: number): Problems {
  const tooHigh = thresholdMinor > targetMinor * MILESTONE_TARGET_MULTIPLE;
  return {
    label: nameProblem(label, 'label'),
    amount: tooHigh ? `A milestone can be at most ${MILESTONE_TARGET_MULTIPLE} times the target.` : undefined,
  };
}
