import { openServices, type Services } from './services';

let opening: Promise<Services> | undefined;

/** Opens the database once for the life of the app. After a failure, the next call tries again. */
export function launchServices(): Promise<Services> {
  opening ??= openServices();
  opening.catch(() => (opening = undefined));
  return opening;
}
