import { setHoliday } from '@notary/core/contract/books';
import type { Day } from '@notary/core/time';
import type { ReactNode } from 'react';
import { api, refreshAll } from '@/api';
import { Button, DateField, ProblemNotice, Sheet, Text, TextField } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';

export function HolidaySheet({
  onSaved,
  onClose,
}: {
  onSaved: (day: Day) => void;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const form = useForm(setHoliday.body, { day: '', name: '' });
  const save = form.submit(async body => {
    await api(setHoliday, { body });
    await refreshAll();
    onSaved(body.day);
    onClose();
  });
  return (
    <Sheet visible title={t('drafting.holidays.add')} unsaved={form.dirty} onClose={onClose}>
      <DateField label={t('drafting.holidays.day')} {...form.field('day')} />
      <TextField label={t('drafting.holidays.name')} onSubmit={save} {...form.field('name')} />
      <Text variant="small" muted>
        {t('drafting.holidays.recount')}
      </Text>
      <ProblemNotice error={form.problem} />
      <Button needsConnection label={t('common.save')} busy={form.busy} onPress={save} />
    </Sheet>
  );
}
