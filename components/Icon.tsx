// An Ionicons glyph. It is decoration: screen readers hear the control around it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useColors } from '../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
});
