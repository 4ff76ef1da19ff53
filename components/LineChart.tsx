// A line of values spaced by time, with labelled axes. Touching it shows the nearest point.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { SPACE } from '../constants/layout';
import { useMeasuredWidth } from '../hooks/useLayout';
import { useFormat } from '../hooks/useLocale';
import { useColors } from '../hooks/useTheme';
import type { Money } from '../inventory/figure';
import { AppText } from './AppText';
import { dotted } from './figureLine';
import { Row, Stack } from './Stack';

const INSET = 8;

interface Point {
  time: number;
  value: Money;
}

/** Amounts become floats here only to be turned into pixels. */
function plot(points: readonly Point[], width: number, height: number) {
  const amount = (point: Point) => Number(point.value);
  const [first, last] = [points[0]!, points.at(-1)!];
  const [low, high] = [minBy(points, amount)!, maxBy(points, amount)!];
  const along = (at: number, from: number, to: number, length: number) =>
    from === to ? length / 2 : INSET + ((at - from) / (to - from)) * (length - 2 * INSET);
  const x = (point: Point) => along(point.time, first.time, last.time, width);
  const y = (point: Point) => along(amount(point), amount(high), amount(low), height);
  const line = `M${points.map((point) => `${x(point).toFixed(1)} ${y(point).toFixed(1)}`).join('L')}`;
  return { first, last, low, high, x, y, line, fell: amount(last) < amount(first) };
}

/** `points` is in time order and not empty. */
export function LineChart({ points, height }: { points: readonly Point[]; height: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const [width, onLayout] = useMeasuredWidth();
  const [touched, setTouched] = useState<Point>();
  const { first, last, low, high, x, y, line, fell } = useMemo(
    () => plot(points, width, height),
    [points, width, height],
  );
  const shown = touched && points.includes(touched) ? touched : last;
  const hue = fell ? colors.red : colors.green;
  const days = [...new Set([format.date(first.time), format.date(last.time)])];
  const levels = [...new Set([high.value, low.value])];
  const tooClose =
    levels.length > 1 && format.shortMoney(high.value) === format.shortMoney(low.value);

  const describe = (point: Point) => dotted(format.date(point.time), format.money(point.value));
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouched(minBy(points, (point) => Math.abs(x(point) - nativeEvent.locationX)));

  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={t('statistics.chart', {
        first: describe(first),
        last: describe(last),
        low: format.money(low.value),
        high: format.money(high.value),
      })}
    >
      <AppText variant="label" muted numeric testID="chart-reading">
        {describe(shown)}
      </AppText>
      <View style={styles.body}>
        <Stack gap="xs" grow>
          <View
            testID="chart"
            onLayout={onLayout}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
            style={[styles.plot, { height }]}
          >
            {width > 0 && (
              <Svg width={width} height={height}>
                <Path d={`${line}V${height}H${x(first)}z`} fill={hue.tint} />
                <Path d={`M0 ${y(high)}H${width}M0 ${y(low)}H${width}`} stroke={colors.line} />
                <Path
                  d={`M${x(shown)} ${y(shown)}V${height}`}
                  stroke={hue.soft}
                  strokeDasharray="3 3"
                />
                <Path
                  d={line}
                  fill="none"
                  stroke={hue.solid}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
                <Circle
                  cx={x(shown)}
                  cy={y(shown)}
                  r={5.5}
                  fill={hue.solid}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              </Svg>
            )}
          </View>
          <Row spread style={days.length === 1 && styles.alone}>
            {days.map((day) => (
              <AppText key={day} variant="caption" muted>
                {day}
              </AppText>
            ))}
          </Row>
        </Stack>
        <View style={[styles.levels, levels.length === 1 && styles.alone, { height }]}>
          {levels.map((level) => (
            <AppText key={level} variant="caption" muted numeric>
              {tooClose ? format.money(level) : format.shortMoney(level)}
            </AppText>
          ))}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: SPACE.sm },
  plot: { pointerEvents: 'box-only' },
  levels: { alignItems: 'flex-end', justifyContent: 'space-between' },
  alone: { justifyContent: 'center' },
});
