// The outline of Figshelf's own figure, and the true proportions of its three sizes.

/** SVG paths in a box of `width` by `height`. */
export const MOTIF = {
  width: 64,
  height: 100,
  head: 'M26 0h12c15 0 26 10 26 25v6c0 15-11 25-26 25H26C11 56 0 46 0 31v-6C0 10 11 0 26 0z',
  body:
    'M24 53h16a7 7 0 0 1 7 7v20a7 7 0 0 1-1.5 4.3V96a4 4 0 0 1-4 4h-3.5a4 4 0 0 1-4-4v-9h-4v9a4 4 0 0 1-4 4h-3.5a4 4 0 0 1-4-4V84.3A7 7 0 0 1 17 80V60a7 7 0 0 1 7-7z' +
    'M7 63a4.25 4.25 0 0 1 8.5 0v12A4.25 4.25 0 0 1 7 75zM48.5 63a4.25 4.25 0 0 1 8.5 0v12a4.25 4.25 0 0 1-8.5 0z',
  // Drawn anticlockwise, so that in one path with the head they are holes.
  eyes: 'M18 28v6a3.25 3.25 0 0 0 6.5 0v-6a3.25 3.25 0 0 0-6.5 0zM39.5 28v6a3.25 3.25 0 0 0 6.5 0v-6a3.25 3.25 0 0 0-6.5 0z',
};

/** Height as a share of Jumbo's: 4, 6 and 10 inches. */
export const SIZE_SCALE = { STANDARD: 0.4, SUPER_SIZED: 0.6, JUMBO: 1 };
