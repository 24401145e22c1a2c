import type { CaseView } from '@notary/core/contract/case-view';
import { editRequest } from '@notary/core/contract/cases';
import { wordingOf } from '@notary/core/problem';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Loaded, Notice, OutboxList, SettingsScreen } from '@/components';
import { useT, useWording } from '@/lang';
import { goBack } from '@/navigation/go';
import { offerOf } from './offers';
import { OfficeField } from './OfficeField';
import { PagesSection } from './PagesSection';
import { PartiesSection } from './PartiesSection';
import { SubmitButton } from './SubmitButton';
import { TypeField } from './TypeField';
import { useCaseView } from './use-case-view';

/** Each change is saved as it is made. */
export function EditRequestScreen(): ReactNode {
  const t = useT();
  const query = useCaseView();
  return (
    <SettingsScreen
      title={t('cases.request.editTitle')}
      onRefresh={query.refetch}
      footer={query.data && <SubmitButton view={query.data} onDone={goBack} />}
    >
      <Loaded query={query}>{view => <RequestEditor view={view} />}</Loaded>
    </SettingsScreen>
  );
}

function RequestEditor({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const say = useWording();
  const edit = useCommand(editRequest);
  const params = { id: view.id };
  if (!offerOf(view, 'editRequest'))
    return <Notice tone="info" message={say(wordingOf('wrong_status'))} />;

  const movable = view.status === 'draft' && view.correctsCaseId === null;
  const type = (edit.isPending && edit.variables.body.type) || view.type;
  return (
    <>
      {view.returnNote !== null && (
        <Notice tone="caution" title={t('cases.detail.returned')} message={view.returnNote} />
      )}
      <OutboxList caseId={view.id} />
      <TypeField
        value={type}
        onChange={chosen => edit.mutate({ params, body: { type: chosen } })}
      />
      <OfficeField
        type={view.type}
        value={view.office}
        onChange={movable ? ({ id }) => edit.mutate({ params, body: { officeId: id } }) : undefined}
      />
      <PartiesSection view={view} />
      <PagesSection view={view} />
    </>
  );
}
