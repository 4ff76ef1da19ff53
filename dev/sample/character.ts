// Dresses the app's own figure as a character. The same name always gives the same look.
import {
  amber,
  blue,
  crimson,
  cyan,
  grass,
  indigo,
  jade,
  orange,
  plum,
  tomato,
} from '@radix-ui/colors';

import { MOTIF } from '../../constants/motif';
import { block, type Brush, disc, fade, shape } from './brush';

/** A colour at one of the twelve Radix steps, from lightest to darkest. */
type Tone = (step: number) => string;
type Headwear = (brush: Brush, look: Look) => void;

export interface Look {
  tone: Tone;
  accent: Tone;
  headwear: Headwear;
}

const PALETTES = [
  [blue, amber],
  [orange, indigo],
  [jade, orange],
  [crimson, amber],
  [indigo, crimson],
  [cyan, tomato],
  [plum, cyan],
  [grass, plum],
] as const;

/** In the motif's own coordinates. */
const HEADWEAR: Record<string, Headwear> = {
  aerial(brush, { tone, accent }) {
    block(brush, tone(11), 31, -8, 2, 9);
    disc(brush, accent(9), 32, -10, 4);
    for (const x of [-4, 61]) block(brush, accent(9), x, 20, 7, 17, 3.5);
  },
  brimmedHat(brush, { accent }) {
    shape(brush, accent(9), 'M14 9C14-4 21-12 32-12S50-4 50 9z');
    block(brush, accent(12), 14, 3, 36, 5);
    block(brush, accent(10), -3, 7, 70, 6, 3);
  },
  crown(brush, { accent }) {
    shape(brush, accent(9), 'M18 5 15-10l9 6 8-10 8 10 9-6-3 15q-14 3-28 0z');
    disc(brush, '#fff', 32, -1, 2);
  },
  ears(brush, { tone, accent }) {
    for (const x of [10, 54]) {
      disc(brush, tone(8), x, 3, 9);
      disc(brush, accent(5), x, 3, 4.5);
    }
  },
  woollyHat(brush, { accent }) {
    disc(brush, accent(3), 32, -9, 5);
    shape(brush, accent(9), 'M3 14C5 0 16-6 32-6S59 0 61 14z');
    block(brush, accent(10), 0, 11, 64, 8, 4);
  },
};

function toneOf(scale: Record<string, string>): Tone {
  const steps = Object.values(scale);
  return (step) => steps[step - 1]!;
}

export function lookOf(name: string): Look {
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const pick = <Option>(options: readonly Option[]) => options[seed % options.length]!;
  const [main, accent] = pick(PALETTES);
  return { tone: toneOf(main), accent: toneOf(accent), headwear: pick(Object.values(HEADWEAR)) };
}

/** Stands the character on `floor`, centred on `x`. */
export function drawCharacter(
  brush: Brush,
  look: Look,
  x: number,
  floor: number,
  height: number,
): void {
  const { tone, accent } = look;
  const scale = height / MOTIF.height;
  brush.save();
  brush.transform(scale, 0, 0, scale, x - (MOTIF.width * scale) / 2, floor - height);
  disc(brush, '#00000022', 32, 99.5, 24, 3);
  shape(brush, fade(brush, 53, 100, tone(11), tone(10)), MOTIF.body);
  block(brush, tone(12), 17, 77, 30, 4);
  block(brush, accent(7), 29, 76.2, 6, 5.6, 1.4);
  shape(brush, accent(9), 'M20 54h24L32 68z');
  shape(brush, fade(brush, 0, 56, tone(8), tone(9)), MOTIF.head);
  shape(brush, '#ffffff50', 'M6 24C6 14 12 7 21 5 14 10 10 16 9 24q-1.5 2-3 0z');
  shape(brush, tone(12), MOTIF.eyes);
  for (const eye of [20.4, 41.9]) disc(brush, '#fff', eye, 28, 1.1);
  for (const cheek of [13, 51]) disc(brush, '#ffffff40', cheek, 41, 4.5, 2.6);
  look.headwear(brush, look);
  brush.restore();
}
