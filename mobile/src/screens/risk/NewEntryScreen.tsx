import { EntryKind, NewEntry, addBlockedEntry } from '@notary/core/contract/risk-blocks';
import { vietnamDay } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { api, refreshAll, serverNow } from '@/api';
import {
  Button,
  Checkbox,
  DateField,
  ProblemNotice,
  Section,
  Segmented,
  SettingsScreen,
  Text,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { goBack } from '@/navigation/go';
import { Lines } from './lines';

const Optional = z.string().transform(text => text.trim() || undefined);

const TypedEntry = z
  .object({
    kind: EntryKind,
    assetIds: Lines,
    idNumber: Optional,
    fullName: Optional,
    note: Optional,
    issuer: z.string(),
    reference: z.string(),
    issuedOn: z.string(),
    limited: z.boolean(),
    endsOn: z.string(),
  })
  .transform(({ limited, endsOn, ...entry }): z.input<typeof NewEntry> => ({
    ...entry,
    endsOn: limited ? endsOn : undefined,
  }))
  .pipe(NewEntry);

export function NewEntryScreen(): ReactNode {
  const t = useT();
  const [today] = useState(() => vietnamDay(serverNow()));
  const form = useForm(TypedEntry, {
    kind: 'block' as EntryKind,
    assetIds: '',
    idNumber: '',
    fullName: '',
    note: '',
    issuer: '',
    reference: '',
    issuedOn: today,
    limited: false,
    endsOn: '',
  });
  const save = form.submit(async body => {
    await api(addBlockedEntry, { body });
    form.reset(form.values);
    await refreshAll();
    goBack();
  });

  return (
    <SettingsScreen
      title={t('risk.list.add')}
      unsaved={form.dirty}
      footer={
        <Button needsConnection label={t('risk.list.save')} busy={form.busy} onPress={save} />
      }
    >
      <ProblemNotice error={form.problem} />
      <Segmented
        label={t('risk.list.kindLabel')}
        options={EntryKind.options.map(value => ({ value, label: t(`risk.list.kind.${value}`) }))}
        {...form.field('kind')}
      />
      <Text variant="small" muted>
        {t(`risk.list.kindHint.${form.values.kind}`)}
      </Text>
      <Section icon="home-outline" title={t('risk.list.subject')}>
        <TextField
          kind="multiline"
          label={t('risk.assets')}
          hint={t('risk.assetsHint')}
          {...form.field('assetIds')}
        />
        <TextField kind="digits" label={t('common.idNumber')} {...form.field('idNumber')} />
        <TextField kind="name" label={t('common.fullName')} {...form.field('fullName')} />
      </Section>
      <Section icon="document-text-outline" title={t('risk.list.source')}>
        <TextField label={t('risk.list.issuer')} {...form.field('issuer')} />
        <TextField label={t('risk.list.reference')} {...form.field('reference')} />
        <DateField label={t('risk.list.issuedOn')} max={today} {...form.field('issuedOn')} />
        <Checkbox label={t('risk.list.limited')} {...form.field('limited')} />
        {form.values.limited && (
          <DateField label={t('risk.list.endsOn')} {...form.field('endsOn')} />
        )}
        <TextField kind="multiline" label={t('risk.list.note')} {...form.field('note')} />
      </Section>
    </SettingsScreen>
  );
}
