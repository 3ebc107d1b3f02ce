export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 7, button: 11, card: 14, dialog: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The horizontal padding of page content. On a tablet the frame adds the rest of the margin. */
export const PAGE_PADDING = spacing.lg;

export const PRESSED_OPACITY = 0.6;

export const DISABLED_OPACITY = 0.4;
