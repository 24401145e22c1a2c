import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFieldBox } from '@/components/Field';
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
  return (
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
  );
}
