import { deviceMemory } from '@/lib/device/memory';
import type { Instant } from '@/lib/domain/records/records';
import { Refusal } from '@/lib/domain/records/refusal';

const MOST_ERRORS = 30;
const LONGEST_MESSAGE = 300;

export interface LoggedError {
  at: Instant;
  /** What the app was doing. */
  activity: string;
  message: string;
}

const memory = deviceMemory<LoggedError[]>('errorLog', []);
let writing = Promise.resolve();

/** Libraries quote the value that they failed on, which may be a note or an amount. */
const withoutValues = (error: unknown) =>
  String(error)
    .replace(/(?<!\w)["'“`].*["'”`]/s, '…')
    .replace(/\d+/g, '#')
    .slice(0, LONGEST_MESSAGE);

/** Keeps a trace of a fault on this device. A refusal is no fault, and may hold the user's figures. */
export function noteError(activity: string, error: unknown): void {
  if (error instanceof Refusal) return;
  const noted = { at: Date.now(), activity, message: withoutValues(error) };
  writing = writing
    .then(async () => {
      const others = (await memory.read()).filter(
        (earlier) => earlier.activity !== activity || earlier.message !== noted.message,
      );
      await memory.write([noted, ...others].slice(0, MOST_ERRORS));
    })
    // There is nowhere left to report a log that cannot be written.
    .catch(() => {});
}

/** Newest first. */
export const recentErrors = () => writing.then(memory.read);
