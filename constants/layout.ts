// Spacing on a 4-point grid, corner radii, and the widths at which layouts change.

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { badge: 6, sm: 10, md: 12, lg: 16, xl: 20 };
export const TOUCH = 44;

export const WIDTH = {
  /** The tabs become a side rail. */
  rail: 720,
  /** A page's content is set in two columns. */
  columns: 620,
  list: 392,
  narrowPage: 640,
  widePage: 1080,
  sheet: 560,
  dialog: 400,
};
