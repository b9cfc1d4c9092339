export const RADIUS = { tile: 14, card: 20, full: 999 } as const;

export const GUTTER = 16;
export const ITEM_GAP = 12;
export const BUTTON_HEIGHT = 56;
export const TOUCH_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;

export const FLOATING_SHADOW = '0 2px 16px rgba(15, 23, 29, 0.16)';
