import { checkDeletionReceipt, type DeletionReceipt } from '@notary/core/contract/privacy';
import { useState, type ReactNode } from 'react';
import { api } from '@/api';
import { Button, ProblemNotice, SettingsScreen, TextField } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { DeletionResult } from './DeletionResult';

export function ReceiptScreen(): ReactNode {
  const t = useT();
  const form = useForm(checkDeletionReceipt.body, { code: '' });
  const [receipt, setReceipt] = useState<DeletionReceipt | null>(null);
  const check = form.submit(async body => {
    setReceipt(null);
    setReceipt(await api(checkDeletionReceipt, { body }));
  });
  return (
    <SettingsScreen title={t('privacy.receipt.title')}>
      <TextField
        label={t('privacy.receipt.code')}
        hint={t('privacy.receipt.hint')}
        maxLength={200}
        onSubmit={check}
        {...form.field('code')}
      />
      <ProblemNotice error={form.problem} />
      <Button label={t('privacy.receipt.check')} needsConnection busy={form.busy} onPress={check} />
      {receipt && <DeletionResult receipt={receipt} />}
    </SettingsScreen>
  );
}
