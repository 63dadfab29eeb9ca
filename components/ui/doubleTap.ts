import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_TIME = 400;
const DOUBLE_TAP_REACH = 30;

interface Spot {
  pageX: number;
  pageY: number;
}

/** Where a press has just changed what lies under the finger. A second tap there is part of that press. */
export const useGuardedSpot = create<Spot | null>(() => null);

let expiry: ReturnType<typeof setTimeout>;

function guardSpot({ pageX, pageY }: Partial<Spot> = {}): void {
  // A keyboard or a screen reader presses at no place.
  if (!pageX || !pageY) return;
  useGuardedSpot.setState({ pageX, pageY }, true);
  clearTimeout(expiry);
  expiry = setTimeout(() => useGuardedSpot.setState(null, true), DOUBLE_TAP_TIME);
}

function isSecondTap({ pageX = NaN, pageY = NaN }: Partial<Spot> = {}): boolean {
  const spot = useGuardedSpot.getState();
  return spot !== null && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < DOUBLE_TAP_REACH;
}

/** Runs a press unless it is the second half of a double tap. A `steady` one leaves the screen as it was. */
export function pressOnce(
  event: GestureResponderEvent | undefined,
  action: () => void,
  steady = false,
): void {
  if (isSecondTap(event?.nativeEvent)) return;
  useGuardedSpot.setState(null, true);
  if (!steady) guardSpot(event?.nativeEvent);
  action();
}

export const squareAround = ({ pageX, pageY }: Spot) => ({
  left: pageX - DOUBLE_TAP_REACH,
  top: pageY - DOUBLE_TAP_REACH,
  width: 2 * DOUBLE_TAP_REACH,
  height: 2 * DOUBLE_TAP_REACH,
});
