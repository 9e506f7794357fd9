export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 14, sheet: 24, full: 999 } as const;

export const SCREEN_MARGIN = space.lg;
export const MIN_TOUCH_SIZE = 44;
/** Width of the centered column on tablets and in landscape. */
export const MAX_COLUMN_WIDTH = 640;
/** Caps the text scale of labels inside controls that have a fixed size. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
/** The column of controls beside a picture in landscape. */
export const SIDE_PANEL_WIDTH = 340;
