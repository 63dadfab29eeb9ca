import { type PointerEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHEET_HEADER_HEIGHT } from '@/constants/layout';
import { durations, sheetDismissal } from '@/constants/motion';
import { gliding, risingFrom } from './cssMotion';
import type { SheetPanelProps } from './SheetPanel';

export function SheetPanel({ onDismiss, style, children }: SheetPanelProps) {
  const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);

  function grab({ currentTarget, pointerId, clientY }: PointerEvent) {
    currentTarget.setPointerCapture(pointerId);
    setDrag({ from: clientY, distance: 0 });
  }

  function release() {
    setDrag(null);
    if (drag && drag.distance > sheetDismissal.distance) onDismiss();
  }

  return (
    <View
      style={[style, styles.rising, drag ? { transform: [{ translateY: drag.distance }] } : styles.settling]}
    >
      <div
        data-testid="sheet-grip"
        onPointerDown={grab}
        onPointerMove={({ clientY }) =>
          drag && setDrag({ ...drag, distance: Math.max(0, clientY - drag.from) })
        }
        onLostPointerCapture={release}
        style={{
          position: 'absolute',
          width: '100%',
          height: SHEET_HEADER_HEIGHT,
          touchAction: 'none',
          userSelect: 'none',
        }}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rising: risingFrom('50vh', durations.sheet),
  settling: gliding(durations.sheet),
});
