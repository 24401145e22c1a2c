import {
  StaffChange,
  StaffRole,
  changeStaff,
  deactivateStaff,
  type StaffMember,
} from '@notary/core/contract/offices';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, refreshAll, useCommand } from '@/api';
import { Button, Notice, ProblemNotice, Segmented, Sheet, TextField } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';

export function MemberSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const isSelf = member.id === useUser()?.id;
  const params = { id: member.id };
  const form = useForm(StaffChange.required(), { role: member.role, unit: member.unit ?? '' });
  const [confirming, setConfirming] = useState(false);
  const deactivate = useCommand(deactivateStaff, { quiet: true, onSuccess: onClose });
  const save = form.submit(async body => {
    await api(changeStaff, { params, body });
    await refreshAll();
    onClose();
  });
  const seeCases = (): void => {
    onClose();
    router.push({ pathname: '/office-queue', params: { assignedTo: member.id } });
  };

  if (confirming) {
    return (
      <Sheet
        visible
        title={t('staff.deactivateTitle', { name: member.fullName })}
        onClose={onClose}
      >
        <Notice tone="caution" message={t('staff.deactivateHint')} />
        <ProblemNotice error={deactivate.error} />
        <Button
          variant="danger"
          label={t('staff.deactivate')}
          busy={deactivate.isPending}
          onPress={() => deactivate.mutate({ params })}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={() => setConfirming(false)} />
      </Sheet>
    );
  }
  const roles = StaffRole.options.map(value => ({ value, label: t(`model.role.${value}`) }));
  return (
    <Sheet visible title={member.fullName} unsaved={form.dirty} onClose={onClose}>
      {!isSelf && <Segmented label={t('staff.role')} options={roles} {...form.field('role')} />}
      {form.values.role !== member.role && member.openCases > 0 && (
        <Notice tone="caution" message={t('staff.roleHint')} />
      )}
      <TextField label={t('staff.unit')} hint={t('staff.unitHint')} {...form.field('unit')} />
      <ProblemNotice error={form.problem} />
      <Button label={t('common.save')} busy={form.busy} onPress={save} />
      {member.openCases > 0 && (
        <Button variant="secondary" label={t('staff.seeCases')} onPress={seeCases} />
      )}
      {!isSelf && (
        <Button variant="plain" label={t('staff.deactivate')} onPress={() => setConfirming(true)} />
      )}
    </Sheet>
  );
}
