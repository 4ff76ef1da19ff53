// The bundled fonts and the text styles made from them.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const face = (fontFamily: keyof typeof FONTS, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: fontSize >= 20 ? -0.4 : -0.1,
});

export const TYPE = {
  display: face('Inter_700Bold', 28, 34),
  title: face('Inter_700Bold', 22, 28),
  subtitle: face('Inter_700Bold', 20, 26),
  heading: face('Inter_700Bold', 16, 21),
  action: face('Inter_600SemiBold', 15, 20),
  body: face('Inter_500Medium', 16, 22),
  small: face('Inter_500Medium', 14, 19),
  label: face('Inter_600SemiBold', 13, 18),
  badge: face('Inter_600SemiBold', 12, 16),
  caption: face('Inter_500Medium', 12, 16),
};
