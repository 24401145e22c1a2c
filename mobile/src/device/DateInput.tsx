import { formatDay, vietnamDay, type Day } from '@notary/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { serverNow } from '@/api/connection';
import { Button } from '@/components/Button';
import { useFieldBox } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useLanguage, useT } from '@/lang';
import type { DateInputProps } from './date-input-props';

/** Given a latest day and no earliest, Android's picker turns back any day before 1970. */
const EARLIEST: Day = '1900-01-01';

// A day has no zone. Noon on the phone's own calendar is that day wherever the phone is.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

export function DateInput({
  label,
  value,
  onChange,
  min = EARLIEST,
  max,
  invalid,
}: DateInputProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const [turning, setTurning] = useState<Date | null>(null);
  const box = useFieldBox({ tone: invalid ? 'bad' : undefined });
  const shown = value ? formatDay(value) : t('shell.chooseDate');
  const range = {
    minimumDate: noonOf(min),
    maximumDate: max ? noonOf(max) : undefined,
  };

  function open(): void {
    const start = noonOf(value || vietnamDay(serverNow()));
    if (Platform.OS === 'ios') return setTurning(start);
    DateTimePickerAndroid.open({
      ...range,
      value: start,
      display: 'spinner',
      onValueChange: (_, date) => onChange(dayOf(date)),
    });
  }

  return (
    <>
      <Tappable label={`${label}: ${shown}`} onPress={open} style={[box, styles.box]}>
        <Text muted={!value}>{shown}</Text>
        <Icon name="calendar-outline" />
      </Tappable>
      {turning && (
        <Sheet visible title={label} onClose={() => setTurning(null)}>
          <DateTimePicker
            {...range}
            value={turning}
            display="spinner"
            locale={language}
            onValueChange={(_, date) => setTurning(date)}
            style={styles.wheel}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(dayOf(turning));
              setTurning(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wheel: { alignSelf: 'center' },
});
