// The bundled fonts and the text styles made from them.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const FAMILIES = { 500: 'Inter_500Medium', 600: 'Inter_600SemiBold', 700: 'Inter_700Bold' };

const face = (weight: keyof typeof FAMILIES, fontSize: number, lineHeight: number) => ({
  fontFamily: FAMILIES[weight],
  // For Korean and Chinese, which fall back to the system's font.
  fontWeight: `${weight}` as const,
  fontSize,
  lineHeight,
  letterSpacing: fontSize >= 20 ? -0.4 : -0.1,
});

export const TYPE = {
  display: face(700, 28, 34),
  title: face(700, 22, 28),
  subtitle: face(700, 20, 26),
  heading: face(700, 16, 21),
  action: face(600, 15, 20),
  body: face(500, 16, 22),
  small: face(500, 14, 19),
  label: face(600, 13, 18),
  badge: face(600, 12, 16),
  caption: face(500, 12, 16),
};
