import { Refusal } from '@/lib/domain/refusal';

const KNOWN_CAUSES: [RegExp, string][] = [
  [/disk is full|QuotaExceeded|No space/i, 'Storage is full. Free some space, then try again.'],
  [/NoModificationAllowed/, 'The app is open elsewhere. Close it in the other tab or window, then retry.'],
  [/not a database|malformed/, 'The data file is damaged and cannot be read. It has been left as it is.'],
];

/** What to tell the user about an error. */
export function explainFailure(error: unknown, fallback: string): string {
  if (error instanceof Refusal) return error.message;
  return KNOWN_CAUSES.find(([pattern]) => pattern.test(String(error)))?.[1] ?? fallback;
}
