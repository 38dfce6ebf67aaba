export const radius = { field: 8, button: 12, card: 16, dialog: 20, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const TOUCH_TARGET = 48;

export const DISABLED_OPACITY = 0.45;
