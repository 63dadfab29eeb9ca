/** Long enough for the first figures to be drawn, and shorter than anyone takes to tap. */
const AFTER_LAUNCH = 200;

/** Loads code ahead of its use. If that fails, whatever needs the code deals with it then. */
export const preload = (load: () => Promise<unknown>) =>
  setTimeout(() => load().catch(() => {}), AFTER_LAUNCH);
