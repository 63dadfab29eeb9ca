export const durations = { tab: 180, page: 220, sheet: 260, celebration: 900, toast: 4000 } as const;

export const PAGE_RISE = 8;

export const pressedLook = { opacity: 0.82, transform: [{ scale: 0.975 }] };
