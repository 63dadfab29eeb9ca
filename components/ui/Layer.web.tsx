import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

/** In a browser Modal keeps keyboard focus inside, and closes on Escape. */
export function Layer({ label, onDismiss, children }: LayerProps) {
  // Modal notes where focus was only after a field inside has taken it, so it cannot hand it back.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => opener?.focus({ preventScroll: true })), [opener]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
