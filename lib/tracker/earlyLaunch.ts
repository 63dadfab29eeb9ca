import { refreshLocale } from '@/lib/device/locale';
import { launchServices } from './launch';

// The first screen asks again, and hears of a failure then.
launchServices().catch(() => {});

// The first use of Intl is slow, and the wait for the database has room for it.
setTimeout(refreshLocale);
