import { getCase, type CaseView } from '@notary/core/contract/case-view';
import {
  SearchTerms,
  getRiskReport,
  searchRisk,
  type RiskReport,
} from '@notary/core/contract/risk';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { api, refreshAll, useEndpoint } from '@/api';
import {
  Button,
  Loaded,
  NeedsConnection,
  Notice,
  PillTabs,
  ProblemNotice,
  HeroScreen,
  Section,
  Text,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { CaseWarnings } from './CaseWarnings';
import { Lines } from './lines';
import { RiskHero } from './RiskHero';
import { SearchedSection } from './SearchedSection';

const TypedTerms = z.object({
  keywords: Lines.pipe(SearchTerms.shape.keywords.unwrap()),
  partyIds: Lines.pipe(SearchTerms.shape.partyIds.unwrap()),
  assetIds: Lines.pipe(SearchTerms.shape.assetIds.unwrap()),
});

export function RiskScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const report = useEndpoint(getRiskReport, { params: { id: params.id } });
  const view = useEndpoint(getCase, { params: { id: params.id } });
  if (report.data && view.data) return <RiskCheck report={report.data} view={view.data} />;
  return (
    <HeroScreen>
      <Loaded query={report}>{() => <Loaded query={view}>{() => null}</Loaded>}</Loaded>
    </HeroScreen>
  );
}

function RiskCheck({ report, view }: { report: RiskReport; view: CaseView }): ReactNode {
  const t = useT();
  const { check, warnings } = report;
  const [tab, setTab] = useState('warnings');
  const terms = check?.searched.terms;
  const form = useForm(TypedTerms, {
    keywords: terms?.keywords.join('\n') ?? '',
    partyIds: terms?.partyIds.join('\n') ?? '',
    assetIds: terms?.assetIds.join('\n') ?? '',
  });
  const search = form.submit(async body => {
    await api(searchRisk, { body: { caseId: view.id, ...body } });
    await refreshAll();
    setTab('warnings');
  });
  const run = (): Promise<void> => {
    if (!TypedTerms.safeParse(form.values).success) setTab('search');
    return search();
  };

  const mayCheck = view.actions.some(({ action }) => action === 'checkRisk');
  const forward = view.actions.find(({ action }) => action === 'forward');
  const settled = check !== null && !check.outdated && tab === 'warnings';
  const noAsset = view.type === 'contract' && check?.searched.assets.length === 0;
  const runButton = mayCheck && (
    <Button
      needsConnection
      variant={settled ? 'secondary' : 'primary'}
      label={t(check ? 'risk.runAgain' : 'risk.run')}
      busy={form.busy}
      onPress={run}
    />
  );
  const forwardButton = forward && (
    <Button
      needsConnection
      label={t('risk.forward')}
      closed={forward.closed?.reason}
      onPress={() => router.push(`/cases/${view.id}/forward`)}
    />
  );

  return (
    <HeroScreen onRefresh={refreshAll} footer={settled ? forwardButton : runButton}>
      <RiskHero report={report} />
      <NeedsConnection />
      <ProblemNotice error={form.problem} />
      {check?.outdated && <Notice tone="caution" message={t('risk.outdatedHint')} />}
      {noAsset && (
        <Notice tone="caution" title={t('risk.noAsset')} message={t('risk.noAssetHint')} />
      )}
      {(check || mayCheck) && (
        <PillTabs
          value={tab}
          onChange={setTab}
          options={[
            { value: 'warnings', label: t('risk.warningsTab') },
            { value: 'search', label: t('risk.searchTab') },
          ]}
        />
      )}
      {tab === 'warnings' && warnings.length > 0 && <CaseWarnings caseId={view.id} />}
      {mayCheck && tab === 'search' && (
        <Section icon="add-circle-outline" title={t('risk.more')}>
          <TextField
            kind="multiline"
            label={t('risk.keywords')}
            hint={t('risk.keywordsHint')}
            {...form.field('keywords')}
          />
          <TextField
            kind="multiline"
            label={t('risk.otherIds')}
            hint={t('risk.otherIdsHint')}
            {...form.field('partyIds')}
          />
          <TextField
            kind="multiline"
            label={t('risk.otherAssets')}
            hint={t('risk.assetsHint')}
            {...form.field('assetIds')}
          />
        </Section>
      )}
      {check && (tab === 'search' || warnings.length === 0) && <SearchedSection check={check} />}
      {!check && tab === 'warnings' && (
        <Text muted center>
          {t('risk.uncheckedHint')}
        </Text>
      )}
      {settled && runButton}
    </HeroScreen>
  );
}
