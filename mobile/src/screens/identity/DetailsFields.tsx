import { vietnamDay } from '@notary/core/time';
import type { ReactNode } from 'react';
import { serverNow } from '@/api';
import { DateField, TextField } from '@/components';
import type { FieldProps } from '@/hooks/use-form';
import { useT } from '@/lang';

type Name = 'idNumber' | 'fullName' | 'dateOfBirth' | 'address';

interface Props {
  form: { field(name: Name): FieldProps<string> };
  /** Why the user should look at this value twice. */
  doubtOf?: (name: Name) => string | undefined;
}

/** A form's starting values. */
export function typedDetails(
  known: Partial<Record<Name, string | null>> = {},
): Record<Name, string> {
  const { idNumber, fullName, dateOfBirth, address } = known;
  return {
    idNumber: idNumber ?? '',
    fullName: fullName ?? '',
    dateOfBirth: dateOfBirth ?? '',
    address: address ?? '',
  };
}

/** The values of an ID card, as its holder or a notary confirms them. */
export function DetailsFields({ form, doubtOf }: Props): ReactNode {
  const t = useT();
  const text = (name: Name): FieldProps<string> & { hint?: string; tone?: 'caution' } => {
    const hint = doubtOf?.(name);
    return { ...form.field(name), hint, tone: hint ? 'caution' : undefined };
  };
  return (
    <>
      <TextField label={t('common.idNumber')} kind="digits" {...text('idNumber')} />
      <TextField
        label={t('common.fullName')}
        kind="name"
        autoCapitalize="characters"
        {...text('fullName')}
      />
      <DateField
        label={t('common.dateOfBirth')}
        max={vietnamDay(serverNow())}
        hint={doubtOf?.('dateOfBirth')}
        {...form.field('dateOfBirth')}
      />
      <TextField label={t('common.address')} {...text('address')} />
    </>
  );
}
