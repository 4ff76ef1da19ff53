// Every colour in the app, named by its use, for light and dark.
import * as radix from '@radix-ui/colors';
import mapValues from 'lodash/mapValues';

const SCALES = {
  gray: { light: radix.gray, dark: radix.grayDark },
  blue: { light: radix.blue, dark: radix.blueDark },
  orange: { light: radix.orange, dark: radix.orangeDark },
  green: { light: radix.green, dark: radix.greenDark },
  amber: { light: radix.amber, dark: radix.amberDark },
  purple: { light: radix.purple, dark: radix.purpleDark },
  red: { light: radix.red, dark: radix.redDark },
};
export type Hue = keyof typeof SCALES;

function paletteFor(scheme: 'light' | 'dark') {
  const dark = scheme === 'dark';
  const step = (hue: Hue, inLight: number, inDark = inLight) => {
    const scale: Record<string, string> = SCALES[hue][scheme];
    return scale[`${hue}${dark ? inDark : inLight}`]!;
  };
  const shades = (hue: Hue) => ({
    tint: step(hue, 3),
    fill: step(hue, 4),
    pill: step(hue, 5, 4),
    soft: step(hue, 7),
    mid: step(hue, 8),
    solid: step(hue, 9),
    /** Icons anywhere, and text on a surface. */
    accent: step(hue, 11),
    /** Text on the hue's own tint, fill or pill. */
    ink: step(hue, 12),
  });

  return {
    ...mapValues(SCALES, (_, hue) => shades(hue as Hue)),
    scheme,
    canvas: step('gray', 3, 1),
    surface: dark ? step('gray', 2) : '#ffffff',
    well: step('gray', 5, 3),
    line: step('gray', 4),
    border: step('gray', 6),
    text: step('gray', 12),
    muted: step('gray', 11),
    placeholder: dark ? radix.grayDarkA.grayA11 : radix.grayA.grayA11,
    onAccent: dark ? step('gray', 1) : '#ffffff',
    scrim: dark ? radix.blackA.blackA9 : radix.blackA.blackA6,
  };
}

export type Palette = ReturnType<typeof paletteFor>;

export const PALETTES = { light: paletteFor('light'), dark: paletteFor('dark') };

/** For what lies over a photo or the camera, whatever the theme. */
export const ON_PHOTO = {
  backdrop: '#000000',
  plate: radix.blackA.blackA9,
  control: radix.grayDark.gray5,
  text: '#ffffff',
};
