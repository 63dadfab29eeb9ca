import { isDamage } from '@/lib/domain/records/damage';
import { Refusal } from '@/lib/domain/records/refusal';

const KNOWN_CAUSES: [RegExp, string][] = [
  // A browser reports a full disk as an I/O error.
  [
    /disk is full|disk I\/O|QuotaExceeded|No space/i,
    'Storage is full or not responding. Free some space, then try again.',
  ],
  [/NoModificationAllowed/, 'The app is open elsewhere. Close it in the other tab or window, then retry.'],
];

/** What to tell the user about an error. */
export function explainFailure(error: unknown, fallback: string): string {
  if (error instanceof Refusal) return error.message;
  if (isDamage(error)) return 'The data file is damaged. It has been left as it is.';
  return KNOWN_CAUSES.find(([pattern]) => pattern.test(String(error)))?.[1] ?? fallback;
}
