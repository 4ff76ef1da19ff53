// A gain or a loss, with an arrow so that colour is not the only signal.

import type { TYPE } from '../constants/typography';
import { useFormat } from '../hooks/useLocale';
import { useColors } from '../hooks/useTheme';
import type { Gain } from '../inventory/gain';
import { AppText } from './AppText';

const LOOKS = {
  up: { hue: 'green', arrow: '▲ ', sign: '+' },
  down: { hue: 'red', arrow: '▼ ', sign: '' },
  flat: { hue: 'gray', arrow: '', sign: '' },
} as const;

interface Props {
  gain: Gain | null;
  variant: keyof typeof TYPE;
  amountOnly?: boolean;
}

export function GainText({ gain, variant, amountOnly }: Props) {
  const colors = useColors();
  const format = useFormat();
  const { hue, arrow, sign } = LOOKS[gain?.direction ?? 'flat'];
  const percent = gain?.percent && !amountOnly ? ` (${format.percent(gain.percent)})` : '';
  const text = format.money(gain?.amount ?? null) + percent;
  return (
    <AppText variant={variant} numeric color={colors[hue].accent}>
      {(amountOnly ? sign : arrow) + text}
    </AppText>
  );
}
