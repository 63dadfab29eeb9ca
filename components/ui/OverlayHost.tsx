import { type ReactNode, useEffect, useId } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { DialogOutlet, useDialog } from './Dialog';
import { TapShield } from './TapShield';
import { hideToast, ToastOutlet } from './Toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function enlist(id: string): () => void {
  // The last save's toast holds a figure that this sheet may be about to change.
  hideToast();
  useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

/**
 * A native modal covers whatever the root draws, so the root and each sheet have a host,
 * and the uppermost one shows the dialog and the toast.
 */
export function OverlayHost({ root, children }: { root?: boolean; children: ReactNode }) {
  const id = useId();
  useEffect(() => (root ? undefined : enlist(id)), [id, root]);
  const uppermost = useHosts(({ ids }) => ids.at(-1) === (root ? undefined : id));
  const covered = useDialog(({ open }) => uppermost && open !== null);

  return (
    <>
      <View
        collapsable={false}
        style={{ flex: 1 }}
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {uppermost && <DialogOutlet />}
      {uppermost && <ToastOutlet />}
      {uppermost && <TapShield />}
    </>
  );
}
