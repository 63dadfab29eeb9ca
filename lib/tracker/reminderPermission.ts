import { createStore } from 'zustand/vanilla';
import { deviceMemory } from '@/lib/device/memory';
import type { Notifier } from '@/lib/device/notifier';

/** Android answers "denied" before it has ever asked, so the app keeps its own account. */
type Permission = 'unasked' | 'allowed' | 'blocked';

const memory = deviceMemory<Permission>('notificationPermission', 'unasked');

export function createReminderPermission(notifier: Notifier) {
  const blocked = createStore(() => false);
  let asking: Promise<boolean> | undefined;
  let confirmed = false;

  async function record(allowed: boolean): Promise<boolean> {
    confirmed = allowed;
    blocked.setState(!allowed);
    const permission = allowed ? 'allowed' : 'blocked';
    if (permission !== (await memory.read())) await memory.write(permission);
    return allowed;
  }

  /** Shows the system's prompt if it is needed. Callers that overlap share one. */
  const obtain = () =>
    (asking ??= notifier
      .isAllowed()
      .then((allowed) => allowed || notifier.requestPermission())
      .then(record)
      .finally(() => (asking = undefined)));

  return {
    blocked,
    obtain,

    /** The app has been in the background, which is when permission can be withdrawn. */
    doubt: () => void (confirmed = false),

    /** Notices a change made in the system's settings. Resolves to whether reminders may be on. */
    async follow(wanted: boolean): Promise<boolean> {
      if (confirmed) return true;
      const known = await memory.read();
      if (asking || (wanted && known === 'unasked')) return obtain();
      return wanted || known === 'blocked' ? record(await notifier.isAllowed()) : true;
    },
  };
}
