import { createPortal } from 'react-dom';
import { squareAround, useGuardedSpot } from './doubleTap';

/** Lies above every modal, and leaves keyboard focus where it is. */
export function TapShield() {
  const spot = useGuardedSpot();
  return (
    spot &&
    createPortal(
      <div
        onMouseDown={(event) => event.preventDefault()}
        style={{ position: 'fixed', zIndex: 10_000, touchAction: 'none', ...squareAround(spot) }}
      />,
      document.body,
    )
  );
}
