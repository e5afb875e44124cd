export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24, huge: 32 } as const;

export const RADIUS = { control: 12, card: 16, pill: 999 } as const;

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 2px 8px rgba(43, 27, 20, 0.1)';
