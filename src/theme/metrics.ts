export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 640;

export const FLOATING_SHADOW = '0 4px 14px rgba(7, 11, 20, 0.22)';
