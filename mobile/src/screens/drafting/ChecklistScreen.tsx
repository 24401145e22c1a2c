import type { CaseView } from '@notary/core/contract/case-view';
import { getChecklist, type CheckItem, type Checklist } from '@notary/core/contract/drafting';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { refreshAll, useEndpoint } from '@/api';
import { Hero, Loaded, Notice, PillTabs, HeroScreen, StatusPill, Text } from '@/components';
import { useT } from '@/lang';
import { caseTitle } from '@/screens/cases/case-title';
import { useCaseView } from '@/screens/cases/use-case-view';
import { FeeAndDeadline } from './FeeAndDeadline';
import { RuleCard } from './RuleCard';

const VERDICTS = {
  barred: { tone: 'bad', icon: 'ban' },
  unsettled: { tone: 'caution', icon: 'alert-circle' },
  clear: { tone: 'good', icon: 'checkmark-circle' },
} as const;

export function ChecklistScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const checklist = useEndpoint(getChecklist, { params: { id } });
  const view = useCaseView();
  return (
    <HeroScreen onRefresh={refreshAll}>
      <Loaded query={checklist}>
        {data => (
          <Loaded query={view}>{theCase => <Rules checklist={data} view={theCase} />}</Loaded>
        )}
      </Loaded>
    </HeroScreen>
  );
}

function Rules({ checklist, view }: { checklist: Checklist; view: CaseView }): ReactNode {
  const t = useT();
  const [tab, setTab] = useState('rules');
  const items = [...checklist.items].sort((a, b) => urgency(b) - urgency(a));
  const [gravest] = items;
  const verdict =
    gravest?.state === 'barred' ? 'barred' : gravest?.blocking ? 'unsettled' : 'clear';
  const met = items.filter(item => item.state === 'met').length;
  return (
    <>
      <Hero
        icon="library-outline"
        tone={VERDICTS[verdict].tone}
        title={t('drafting.checklist.title')}
        subtitle={`${t(caseTitle(view))} · ${t('drafting.checklist.count', { met, all: items.length })}`}
      >
        <StatusPill {...VERDICTS[verdict]} label={t(`drafting.checklist.verdict.${verdict}`)} />
      </Hero>
      {verdict === 'barred' && <Notice tone="bad" message={t('drafting.checklist.barHint')} />}
      <PillTabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'rules', label: t('drafting.checklist.rulesTab') },
          { value: 'terms', label: t('drafting.checklist.termsTab') },
        ]}
      />
      {tab === 'rules' ? (
        items.map(item => <RuleCard key={item.rule} item={item} />)
      ) : (
        <FeeAndDeadline checklist={checklist} view={view} />
      )}
      <Text variant="small" muted center>
        {t('drafting.checklist.advice')}
      </Text>
    </>
  );
}

function urgency({ state, blocking }: CheckItem): number {
  return { met: 0, open: blocking ? 2 : 1, barred: 3 }[state];
}
