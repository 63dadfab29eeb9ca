import { Refusal } from '@/lib/domain/refusal';

const KNOWN_CAUSES: [RegExp, string][] = [
  // A browser reports a full disk as an I/O error.
  [
    /disk is full|disk I\/O|QuotaExceeded|No space/i,
    'Storage is full or not responding. Free some space, then try again.',
  ],
  [/NoModificationAllowed/, 'The app is open elsewhere. Close it in the other tab or window, then retry.'],
  [/not a database|malformed/, 'The data file is damaged and cannot be read. It has been left as it is.'],
];

/** What to tell the user about an error. */
export function explainFailure(error: unknown, fallback: string): string {
  if (error instanceof Refusal) return error.message;
  return KNOWN_CAUSES.find(([pattern]) => pattern.test(String(error)))?.[1] ?? fallback;
}
