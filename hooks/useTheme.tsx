// Picks the light or dark palette, and builds style sheets from it.
import memoize from 'lodash/memoize';
import { type ReactNode, useLayoutEffect } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from 'react-native';

import { type Palette, PALETTES } from '../constants/colors';
import { requiredContext } from './requiredContext';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

const [PaletteContext, useColors] = requiredContext<Palette>('Theme');

export { useColors };

const SCHEMES = { SYSTEM: 'system', LIGHT: 'light', DARK: 'dark' } as const;

export function ThemeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const chosen = SCHEMES[useSettings().settings.theme];
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[chosen === 'system' ? system : chosen];

  useLayoutEffect(() => services.applyTheme(chosen, palette.canvas), [services, chosen, palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Makes a hook for a style sheet, which is built once for each palette. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Palette) => Styles,
) {
  const sheetFor = memoize((colors: Palette) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
