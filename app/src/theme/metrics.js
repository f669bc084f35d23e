export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;
export const CORNER = { field: 12, card: 14, lead: 18, sheet: 20, round: 999 };
