// A month of days to pick from. The header is ours, as the library's speaks only English.
import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { useFormat } from '../../hooks/useLocale';
import { useColors } from '../../hooks/useTheme';
import { localDay, startOfDay } from '../../inventory/dates';
import type { PlainDate } from '../../inventory/figure';

const STEPS = { previousYear: -12, previousMonth: -1, nextMonth: 1, nextYear: 12 };

interface Props {
  value: PlainDate | null;
  latest: PlainDate;
  onChange: (day: PlainDate) => void;
}

export function Calendar({ value, latest, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { language } = useFormat();
  const [{ firstWeekday }] = useCalendars();
  const lastMonth = dayjs(latest).startOf('month');
  const [month, setMonth] = useState(
    value && value < latest ? dayjs(value).startOf('month') : lastMonth,
  );
  // The library shows the month of the date that it is given, so it always gets one.
  const chosenHere = value !== null && month.isSame(value, 'month');

  const stepper = (step: keyof typeof STEPS, icon: IconName) => (
    <Button
      look="plain"
      iconOnly
      icon={icon}
      label={t(`calendar.${step}`)}
      disabled={STEPS[step] > 0 && !month.isBefore(lastMonth)}
      onPress={() => {
        const next = month.add(STEPS[step], 'month');
        setMonth(next.isAfter(lastMonth) ? lastMonth : next);
      }}
    />
  );

  return (
    <View style={styles.calendar}>
      <Row style={styles.header}>
        {stepper('previousYear', 'play-back-outline')}
        {stepper('previousMonth', 'chevron-back')}
        <AppText variant="heading" centered aria-live="polite" style={styles.month}>
          {month.toDate().toLocaleDateString(language, { year: 'numeric', month: 'long' })}
        </AppText>
        {stepper('nextMonth', 'chevron-forward')}
        {stepper('nextYear', 'play-forward-outline')}
      </Row>
      <DateTimePicker
        key={month.valueOf()}
        mode="single"
        hideHeader
        locale={language}
        firstDayOfWeek={(firstWeekday ?? 1) - 1}
        date={chosenHere ? startOfDay(value) : month.toDate()}
        maxDate={dayjs(latest).endOf('day').toDate()}
        onChange={({ date }) => onChange(localDay(dayjs(date).toDate()))}
        styles={{
          day: { minHeight: TOUCH, borderRadius: RADIUS.md },
          day_label: { ...TYPE.body, color: colors.text },
          weekday_label: { ...TYPE.label, color: colors.muted },
          today: { borderWidth: 1, borderColor: colors.blue.accent },
          disabled_label: { opacity: 0.3 },
          ...(chosenHere && {
            selected: { backgroundColor: colors.blue.accent },
            selected_label: { color: colors.onAccent },
          }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  header: { gap: 0 },
  month: { flex: 1 },
});
