// Draws the icons and splash pictures from the app's motif: `npm run icons`.
import { chromium } from '@playwright/test';
import { orange, orangeDark } from '@radix-ui/colors';

import { MOTIF, SIZE_SCALE } from '../constants/motif';
import { chromiumPath } from './chromium';

/** From the top of a shape to its bottom. */
type Shade = readonly [top: string, bottom: string];
interface Dress {
  head: Shade;
  body: Shade;
}
interface Colours {
  jumbo: Dress;
  others: Dress;
  shelf: Shade;
  /** Without it, the eyes are holes. */
  eyes?: string;
}

const flat = (colour: string): Shade => [colour, colour];
const plain = (colour: string): Dress => ({ head: flat(colour), body: flat(colour) });

const GROUND: Shade = ['#ff8a30', orange.orange10];
const ON_ORANGE: Colours = {
  jumbo: { head: ['#fff', orange.orange3], body: [orange.orange5, orange.orange2] },
  others: { head: [orange.orange3, orange.orange4], body: [orange.orange6, orange.orange4] },
  shelf: flat(orange.orange12),
  eyes: orange.orange12,
};
const LIGHT: Colours = {
  jumbo: { head: GROUND, body: [orange.orange11, orange.orange10] },
  others: { head: ['#ffab5e', '#ff9640'], body: [orange.orange9, '#ff9640'] },
  shelf: flat(orange.orange12),
  eyes: orange.orange2,
};
const DARK: Colours = { ...LIGHT, shelf: flat(orangeDark.orange12), eyes: orangeDark.orange3 };
const ONE_COLOUR: Colours = { jumbo: plain('#fff'), others: plain('#fff'), shelf: flat('#fff') };
const GREYS: Colours = { jumbo: plain('#fff'), others: plain('#bbb'), shelf: flat('#888') };

/** In the motif's units, with the origin at the middle of the shelf's top. */
const PLACES = [
  { x: -52, scale: SIZE_SCALE.STANDARD, dress: 'others' },
  { x: -8, scale: SIZE_SCALE.JUMBO, dress: 'jumbo' },
  { x: 45, scale: SIZE_SCALE.SUPER_SIZED, dress: 'others' },
] as const;
const SHELF = 'x="-68" y="0" width="136" height="8" rx="4"';
const CENTRE_Y = -44;

let gradients = 0;

function painted(tag: string, attributes: string, [top, bottom]: Shade): string {
  const id = `shade${gradients++}`;
  return `<linearGradient id="${id}" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient><${tag} ${attributes} fill="url(#${id})"/>`;
}

function scene(colours: Colours): string {
  const figures = PLACES.map(({ x, scale, dress }) => {
    const head = colours.eyes ? MOTIF.head : MOTIF.head + MOTIF.eyes;
    return `<g transform="translate(${x}) scale(${scale}) translate(${-MOTIF.width / 2} ${-MOTIF.height})">
      ${painted('path', `d="${MOTIF.body}"`, colours[dress].body)}
      ${painted('path', `d="${head}" fill-rule="evenodd"`, colours[dress].head)}
      <path d="${MOTIF.eyes}" fill="${colours.eyes ?? 'none'}"/>
    </g>`;
  });
  return figures.join('') + painted('rect', SHELF, colours.shelf);
}

/** `span` is how many of the motif's units the picture is wide. */
const PICTURES: Record<
  string,
  { colours: Colours; span: number; ground?: Shade; pixels?: number }
> = {
  'assets/icon.png': { colours: ON_ORANGE, span: 164, ground: GROUND },
  'assets/icon-dark.png': { colours: DARK, span: 164 },
  'assets/icon-tinted.png': { colours: GREYS, span: 164, ground: flat('#000') },
  // A launcher may crop these to a circle 66/108 as wide, and the splash to one as wide as itself.
  'assets/icon-foreground.png': { colours: ON_ORANGE, span: 276 },
  'assets/icon-monochrome.png': { colours: ONE_COLOUR, span: 276 },
  'assets/splash.png': { colours: LIGHT, span: 172, pixels: 768 },
  'assets/splash-dark.png': { colours: DARK, span: 172, pixels: 768 },
  // Browsers ask for this name, and accept a PNG under it.
  'dev/public/favicon.ico': { colours: ON_ORANGE, span: 148, ground: GROUND, pixels: 64 },
};

async function drawAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const [path, { colours, span, ground, pixels = 1024 }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<svg viewBox="0 0 ${span} ${span}" style="position: fixed; inset: 0">
      ${ground ? painted('rect', 'width="100%" height="100%"', ground) : ''}
      <g transform="translate(${span / 2} ${span / 2 - CENTRE_Y})">${scene(colours)}</g>
    </svg>`);
    await page.screenshot({ path, type: 'png', omitBackground: true });
  }
  await browser.close();
}

void drawAll();
