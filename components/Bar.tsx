// A horizontal bar: a share in a breakdown, or the progress of some work.
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { Hue } from '../constants/colors';
import { useColors } from '../hooks/useTheme';

const HEIGHT = 8;
const SMALLEST_VISIBLE = 0.03;

export function Bar({ share, hue }: { share: number; hue: Hue }) {
  const colors = useColors();
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.gray.tint} />
      {share > 0 && (
        <Rect
          width={`${Math.max(share, SMALLEST_VISIBLE) * 100}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors[hue].mid}
        />
      )}
    </Svg>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar share={fraction} hue="blue" />
    </View>
  );
}
