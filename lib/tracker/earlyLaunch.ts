import { launchServices } from './launch';

// The first screen asks again, and hears of a failure then.
launchServices().catch(() => {});
