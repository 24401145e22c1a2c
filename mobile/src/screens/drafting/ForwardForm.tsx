import type { CaseView, OfferedAction } from '@notary/core/contract/case-view';
import {
  Forwarding,
  OffSite,
  changeArrangement,
  forwardCase,
  type Arrangement,
} from '@notary/core/contract/drafting';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api, refreshAll } from '@/api';
import {
  Button,
  Card,
  Notice,
  ProblemNotice,
  Section,
  Segmented,
  Select,
  SettingsScreen,
  Text,
  TextField,
  toast,
} from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { Assistants, DocumentLinks } from './ForwardGroups';

interface Props {
  view: CaseView;
  offer: OfferedAction;
  notaries: { id: string; fullName: string }[];
  /** What an earlier forwarding recorded. */
  arrangement: Arrangement | null;
}

const { notaryId } = Forwarding.shape;
const Typed = z.discriminatedUnion('place', [
  z.object({ notaryId, place: z.literal('office') }),
  OffSite.extend({ notaryId, place: z.literal('elsewhere') }),
]);

export function ForwardForm({ view, offer, notaries, arrangement }: Props): ReactNode {
  const t = useT();
  const changing = offer.action === 'changeNotary';
  const candidates = notaries.filter(({ id }) => view.parties.every(party => party.userId !== id));
  const usual =
    candidates.length === 1
      ? candidates[0]
      : candidates.find(({ id }) => id === view.assignedNotary);
  const form = useForm(Typed, {
    notaryId: usual?.id ?? '',
    place: arrangement?.offSite ? 'elsewhere' : 'office',
    address: arrangement?.offSite?.address ?? '',
    reason: arrangement?.offSite?.reason ?? '',
  });
  const send = form.submit(async typed => {
    const offSite = typed.place === 'elsewhere' ? OffSite.parse(typed) : null;
    const body = { revision: view.revision, notaryId: typed.notaryId, offSite };
    try {
      await api(changing ? changeArrangement : forwardCase, { params: { id: view.id }, body });
      toast(t(changing ? 'drafting.forward.changed' : 'drafting.forward.sent'));
      router.dismissTo(`/cases/${view.id}`);
    } finally {
      // A refusal may come with a new warning, which closes the button.
      void refreshAll();
    }
  });

  const footer = (
    <>
      {!offer.closed && <ProblemNotice error={form.problem} />}
      <Button
        needsConnection
        label={t(changing ? 'drafting.forward.change' : 'drafting.forward.send')}
        closed={offer.closed?.reason}
        disabled={changing && !form.dirty}
        busy={form.busy}
        onPress={send}
      />
    </>
  );
  return (
    <SettingsScreen
      title={t(changing ? 'drafting.forward.changeTitle' : 'drafting.forward.title')}
      unsaved={form.dirty && !form.busy}
      footer={footer}
    >
      <DocumentLinks view={view} warned={offer.closed?.code === 'warnings_unjustified'} />
      {candidates.length === 0 && (
        <Notice tone="caution" message={t('drafting.forward.noNotary')} />
      )}
      <Card>
        <Select
          label={t('drafting.forward.notary')}
          options={candidates.map(({ id, fullName }) => ({ value: id, label: fullName }))}
          {...form.field('notaryId')}
        />
      </Card>
      <Section icon="location-outline" title={t('drafting.forward.place')}>
        <Card>
          <Segmented
            label={t('drafting.forward.place')}
            options={[
              { value: 'office', label: t('drafting.forward.atOffice') },
              { value: 'elsewhere', label: t('drafting.forward.elsewhere') },
            ]}
            {...form.field('place')}
          />
          {form.values.place === 'office' ? (
            <Text muted>{view.office.address}</Text>
          ) : (
            <>
              <TextField label={t('drafting.forward.address')} {...form.field('address')} />
              <TextField
                label={t('drafting.forward.reason')}
                hint={t('drafting.forward.reasonHint')}
                {...form.field('reason')}
              />
            </>
          )}
        </Card>
      </Section>
      <Assistants view={view} />
      <Notice
        tone="info"
        message={t(changing ? 'drafting.forward.replaces' : 'drafting.forward.freezes')}
      />
    </SettingsScreen>
  );
}
