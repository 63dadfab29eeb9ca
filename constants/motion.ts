export const durations = {
  tab: 180,
  page: 220,
  sheet: 260,
  celebration: 900,
  success: 4000,
  failure: 9000,
} as const;

export const PAGE_RISE = 8;

export const pressedLook = { opacity: 0.82, transform: [{ scale: 0.975 }] };

/** How far, or how fast, a sheet is dragged to dismiss it. */
export const sheetDismissal = { distance: 100, speed: 900 } as const;
