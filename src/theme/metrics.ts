/** Lengths are in dp. Spacing is Tailwind's 4 dp scale. */
export const CORNER_RADII = { tag: 6, tile: 10, block: 14, panel: 20, modal: 28 };

export const PAGE_MARGIN = 16;
export const READABLE_WIDTH = 680;

export const FLOATING_SHADOW = '0px 6px 24px rgba(0, 0, 0, 0.16)';

export const PRESSED_SCALE = 0.97;
export const NO_OVERSHOOT_SPRING = { dampingRatio: 1, duration: 280 };
export const FADE_DURATION_MS = 160;
