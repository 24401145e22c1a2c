import type { CaseView } from '@notary/core/contract/case-view';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  BelowTheFold,
  CaseStatusChip,
  Hero,
  Loaded,
  OutboxList,
  PillTabs,
  HeroScreen,
  StatusPill,
  Text,
} from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { useReadAlerts } from '../alerts/use-read-alerts';
import { DemoGuide } from '../demo/DemoGuide';
import { TYPE_ICONS, caseTitle } from './case-title';
import { CaseNotices } from './CaseNotices';
import { FieldsSection } from './FieldsSection';
import { Invitation } from './Invitation';
import { mainButtons } from './main-buttons';
import { MoreActions } from './MoreActions';
import { OverviewSection } from './OverviewSection';
import { PagesSection } from './PagesSection';
import { PartiesSection } from './PartiesSection';
import { SignaturesSection } from './SignaturesSection';
import { TimelineSection } from './TimelineSection';
import { useCaseView } from './use-case-view';
import { waitingFor } from './waiting-for';

export function CaseScreen(): ReactNode {
  const query = useCaseView();
  useReadAlerts(useLocalSearchParams<{ id: string }>().id);
  return (
    <HeroScreen onRefresh={query.refetch} footer={query.data && mainButtons(query.data)}>
      <Loaded query={query}>
        {view => (view.invited ? <Invitation view={view} /> : <CaseDetail view={view} />)}
      </Loaded>
    </HeroScreen>
  );
}

function CaseDetail({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<'details' | 'progress'>('details');
  const waiting = waitingFor(view, useUser()?.id);
  return (
    <>
      <Hero
        icon={TYPE_ICONS[view.type]}
        title={t(caseTitle(view))}
        subtitle={view.registryNumber ?? view.officeName}
      >
        <CaseStatusChip status={view.status} large />
        {view.overdue && (
          <StatusPill tone="bad" icon="alarm-outline" label={t('cases.queue.overdue')} />
        )}
      </Hero>
      {waiting && (
        <Text muted center>
          {t(waiting, { name: view.creatorName })}
        </Text>
      )}
      <CaseNotices view={view} />
      <DemoGuide view={view} />
      <OutboxList caseId={view.id} />
      <PillTabs
        options={(['details', 'progress'] as const).map(value => ({
          value,
          label: t(`cases.detail.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'details' ? (
        <>
          <PartiesSection view={view} />
          <BelowTheFold>
            <PagesSection view={view} />
            <FieldsSection view={view} />
            <OverviewSection view={view} />
          </BelowTheFold>
        </>
      ) : (
        <>
          <SignaturesSection view={view} />
          <TimelineSection view={view} />
        </>
      )}
      <BelowTheFold>
        <MoreActions view={view} />
      </BelowTheFold>
    </>
  );
}
