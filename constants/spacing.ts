export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const RADII = { input: 8, card: 12, dialog: 16, pill: 20, round: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const HEADER_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 64;
export const ADD_BUTTON_SIZE = 64;
/** The height above the tab bar that the add button and its margins occupy. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + 2 * SPACING.lg;
