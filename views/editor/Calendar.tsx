// A month of days to pick from. It works on plain dates, so no time zone can shift the day.
import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import { themedStyles } from '../../hooks/useTheme';
import { localDay } from '../../inventory/dates';
import type { PlainDate } from '../../inventory/figure';

const STEPS = { previousYear: -12, previousMonth: -1, nextMonth: 1, nextYear: 12 };
/** Always six, so that the sheet keeps its height from month to month. */
const WEEKS = 6;

const namesIn = (language: string) => ({
  month: new Intl.DateTimeFormat(language, { year: 'numeric', month: 'long' }),
  weekday: new Intl.DateTimeFormat(language, { weekday: 'narrow' }),
  day: new Intl.DateTimeFormat(language, { year: 'numeric', month: 'long', day: 'numeric' }),
});

interface Props {
  value: PlainDate | null;
  today: PlainDate;
  onChange: (day: PlainDate) => void;
}

export function Calendar({ value, today, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormat();
  const names = useMemo(() => namesIn(language), [language]);
  const weekStart = (useCalendars()[0].firstWeekday ?? 1) - 1;
  const lastMonth = dayjs(today).startOf('month');
  const [month, setMonth] = useState(
    value && value < today ? dayjs(value).startOf('month') : lastMonth,
  );
  const lead = (month.day() - weekStart + 7) % 7;
  const weeks = chunk(
    times(WEEKS * 7, (place) => month.add(place - lead, 'day').toDate()),
    7,
  );
  const title = names.month.format(month.toDate());

  const stepper = (step: keyof typeof STEPS, icon: IconName) => (
    <Button
      look="plain"
      iconOnly
      icon={icon}
      label={t(`calendar.${step}`)}
      disabled={STEPS[step] > 0 && !month.isBefore(lastMonth, 'month')}
      onPress={() => {
        const next = month.add(STEPS[step], 'month');
        setMonth(next.isAfter(lastMonth) ? lastMonth : next);
      }}
    />
  );

  function cell(date: Date) {
    const day = localDay(date);
    if (date.getMonth() !== month.month()) return <View key={day} style={styles.cell} />;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={day === value}
        aria-label={names.day.format(date)}
        disabled={day > today}
        onPress={() => onChange(day)}
        style={[styles.cell, day === today && styles.today, day === value && styles.chosen]}
      >
        <AppText style={day === value && styles.chosenText}>{date.getDate()}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.line}>
        {stepper('previousYear', 'play-back-outline')}
        {stepper('previousMonth', 'chevron-back')}
        <Announced text={title} style={styles.cell}>
          <AppText variant="heading" centered>
            {title}
          </AppText>
        </Announced>
        {stepper('nextMonth', 'chevron-forward')}
        {stepper('nextYear', 'play-forward-outline')}
      </View>
      <View aria-hidden style={styles.line}>
        {weeks[0]?.map((date) => (
          <AppText key={date.getDay()} variant="label" muted centered style={styles.weekday}>
            {names.weekday.format(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.line}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  calendar: { paddingHorizontal: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1, paddingVertical: SPACE.xs },
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  today: { backgroundColor: colors.blue.tint },
  chosen: { backgroundColor: colors.blue.accent },
  chosenText: { color: colors.onAccent },
}));
