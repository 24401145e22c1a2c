import type { Day } from '@notary/core/time';

export interface DateInputProps {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  invalid: boolean;
}
