import type { ReactNode } from 'react';
import type { DateInputProps } from '@/device/date-input-props';
import { DateInput } from '@/device/DateInput';
import { Field } from './Field';

interface Props extends Omit<DateInputProps, 'invalid'> {
  error?: string | null;
  hint?: string | null;
}

export function DateField({ error, hint, ...input }: Props): ReactNode {
  return (
    <Field label={input.label} error={error} hint={hint}>
      <DateInput {...input} invalid={Boolean(error)} />
    </Field>
  );
}
