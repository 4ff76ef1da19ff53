// Holds every pair of text and ground that the screens use to a contrast of 4.5.
import { describe, expect, test } from '@jest/globals';

import { PALETTES } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

function contrast(a, b) {
  const ratio = luminance(a) / luminance(b);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.values(PALETTES))('$scheme', (c) => {
  const hues = [c.gray, c.blue, c.orange, c.green, c.amber, c.purple, c.red];
  test.each([
    ...[c.canvas, c.surface, c.green.tint].flatMap((ground) => [
      [c.text, ground],
      [c.muted, ground],
    ]),
    ...hues.flatMap((hue) => [hue.tint, hue.fill, hue.pill].map((ground) => [hue.ink, ground])),
    ...[c.blue, c.green, c.red].map((hue) => [hue.accent, c.surface]),
    [c.red.accent, c.canvas],
    [c.purple.accent, c.purple.tint],
    [c.onAccent, c.blue.accent],
    [c.onAccent, c.red.accent],
  ])('%s on %s', (text, ground) => {
    expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
  });
});
