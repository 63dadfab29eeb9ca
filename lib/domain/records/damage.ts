import { Refusal } from '@/lib/domain/records/refusal';

const SIGNS_OF_DAMAGE =
  /not a database|malformed|corrupt|unsupported file format|no such (table|column|index)/i;

/** The database opened, but without the records that this device is known to have stored. */
export class RecordsLost extends Error {}

export const isDamage = (error: unknown) =>
  error instanceof RecordsLost || (!(error instanceof Refusal) && SIGNS_OF_DAMAGE.test(String(error)));
