import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFieldBox } from '@/components/Field';
import { Text } from '@/components/Text';
import { useLanguage } from '@/lang';
import type { DateInputProps } from './date-input-props';

/** Without a last day, a browser lets the year run to six digits. */
const LAST_DAY = '9999-12-31';

export function DateInput({
  label,
  value,
  onChange,
  min,
  max = LAST_DAY,
  invalid,
}: DateInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ tone: invalid ? 'bad' : undefined, focused });
  // A browser orders the digits by its own language, so 01/06 could be January or June.
  const inWords = new Intl.DateTimeFormat(useLanguage(), { dateStyle: 'long', timeZone: 'UTC' });
  const day = new Date(value);
  return (
    <>
      <View style={box}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={invalid}
          value={value}
          min={min}
          max={max}
          onChange={event => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            border: 0,
            outline: 0,
            background: 'none',
            color: 'inherit',
            font: 'inherit',
            fontFamily: 'system-ui',
          }}
        />
      </View>
      {!Number.isNaN(day.getTime()) && <Text variant="small">{inWords.format(day)}</Text>}
    </>
  );
}
