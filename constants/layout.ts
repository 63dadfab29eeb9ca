export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { key: 16, field: 12, card: 18, dialog: 22, sheet: 28, pill: 999 } as const;

export const GUTTER = 16;
export const CARD_PADDING = 20;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
export const SHEET_HEADER_HEIGHT = 52;
export const LARGE_BUTTON_HEIGHT = 54;
/** The app's width in a wide browser window. */
export const COLUMN_WIDTH = 480;
