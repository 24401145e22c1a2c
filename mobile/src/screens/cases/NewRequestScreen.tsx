import { capacitiesFor, takesType } from '@notary/core/cases/transactions';
import type { Office } from '@notary/core/contract/case-view';
import type { PartyInput } from '@notary/core/contract/cases';
import type { CaseType } from '@notary/core/model';
import { wordingOf } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/api';
import { Button, Notice, SettingsScreen, toast } from '@/components';
import { useT, useWording } from '@/lang';
import { goBack } from '@/navigation/go';
import { SpecimenSale, type FilledRequest } from '../demo/SpecimenSale';
import { NewPages, toPage, type NewPage } from './NewPages';
import { NewParties } from './NewParties';
import { OfficeField } from './OfficeField';
import { queueRequest } from './queue-request';
import { TypeField } from './TypeField';

export function NewRequestScreen(): ReactNode {
  const t = useT();
  const say = useWording();
  const [type, setType] = useState<CaseType>('contract');
  const [office, setOffice] = useState<Office | null>(null);
  const [parties, setParties] = useState<PartyInput[]>([]);
  const [pages, setPages] = useState<NewPage[]>([]);
  const [tried, setTried] = useState<'submit' | 'draft' | null>(null);
  const officeId = office && takesType(office.type, type) ? office.id : null;

  // Once the request is stored, Home shows it going out, so nobody waits here for the uploads.
  const send = useAction(
    ({ submit, to }: { submit: boolean; to: string }) =>
      queueRequest(t, {
        type,
        officeId: to,
        parties,
        photos: pages.map(page => page.photo),
        submit,
      }),
    {
      onSuccess({ settled }, { submit }) {
        goBack();
        void settled.then(({ state }) => {
          if (state === 'sent')
            toast(t(submit ? 'cases.request.submitted' : 'cases.request.draftSaved'));
        });
      },
    },
  );
  const attempt = (what: 'submit' | 'draft'): void => {
    setTried(what);
    if (officeId === null) return toast(t('cases.request.officeMissing'), 'bad');
    if (what === 'submit' && pages.length === 0)
      return toast(say(wordingOf('pages_missing')), 'bad');
    send.mutate({ submit: what === 'submit', to: officeId });
  };
  const fill = (request: FilledRequest): void => {
    setType('contract');
    setOffice(request.office);
    setParties([request.party]);
    setPages(request.photos.map(toPage));
  };
  const sending = send.isPending || send.isSuccess;

  return (
    <SettingsScreen
      title={t('cases.request.title')}
      unsaved={!sending && parties.length + pages.length > 0}
      footer={
        <Button
          label={t('cases.request.submit')}
          busy={sending}
          onPress={() => attempt('submit')}
        />
      }
    >
      {parties.length + pages.length === 0 && <SpecimenSale onFill={fill} />}
      <TypeField value={type} onChange={setType} />
      <OfficeField
        type={type}
        value={office}
        onChange={setOffice}
        error={
          officeId === null && (tried || office) ? t('cases.request.officeMissing') : undefined
        }
      />
      <NewParties parties={parties} capacities={capacitiesFor(type, null)} onChange={setParties} />
      <NewPages pages={pages} onChange={setPages} />
      {tried === 'submit' && pages.length === 0 && (
        <Notice tone="bad" message={say(wordingOf('pages_missing'))} />
      )}
      <Button
        variant="plain"
        label={t('cases.request.saveDraft')}
        disabled={sending}
        onPress={() => attempt('draft')}
      />
    </SettingsScreen>
  );
}
