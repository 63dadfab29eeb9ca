import { openServices } from './services';

let opening: ReturnType<typeof openServices> | undefined = openServices();
// The first caller hears of a failure.
opening.catch(() => {});

/** The database opens once for the life of the app. After a failure, the next call tries again. */
export function launchServices() {
  opening ??= openServices();
  opening.catch(() => (opening = undefined));
  return opening;
}
