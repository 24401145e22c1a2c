import { NewStaff, addStaff } from '@notary/core/contract/offices';
import type { ReactNode } from 'react';
import { api, refreshAll } from '@/api';
import { Button, ProblemNotice, Segmented, Sheet, Text, TextField } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';

export function AddStaffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const form = useForm(NewStaff, { idNumber: '', phone: '', role: 'clerk', unit: '' });
  const add = form.submit(async body => {
    await api(addStaff, { body });
    await refreshAll();
    onClose();
  });
  const roles = NewStaff.shape.role.options.map(value => ({
    value,
    label: t(`model.role.${value}`),
  }));
  return (
    <Sheet visible title={t('staff.add')} unsaved={form.dirty} onClose={onClose}>
      <Text muted>{t('staff.addHint')}</Text>
      <TextField label={t('common.idNumber')} kind="digits" {...form.field('idNumber')} />
      <TextField label={t('common.phone')} kind="phone" {...form.field('phone')} />
      <Segmented label={t('staff.role')} options={roles} {...form.field('role')} />
      <TextField label={t('staff.unit')} hint={t('staff.unitHint')} {...form.field('unit')} />
      <ProblemNotice error={form.problem} />
      <Button label={t('common.add')} busy={form.busy} onPress={add} />
    </Sheet>
  );
}
