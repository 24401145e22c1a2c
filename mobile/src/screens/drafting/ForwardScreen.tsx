import type { CaseView } from '@notary/core/contract/case-view';
import { getArrangement } from '@notary/core/contract/drafting';
import { listNotaries } from '@notary/core/contract/offices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshAll, useEndpoint } from '@/api';
import { EmptyState, Loaded, SettingsScreen } from '@/components';
import { useT } from '@/lang';
import { offerOf } from '@/screens/cases/offers';
import { useCaseView } from '@/screens/cases/use-case-view';
import { ForwardForm } from './ForwardForm';

/** Forwards a case in review or, while nobody has signed, changes its notary or place. */
export function ForwardScreen(): ReactNode {
  const view = useCaseView();
  if (view.data) return <Arranging view={view.data} />;
  return (
    <Waiting>
      <Loaded query={view}>{() => null}</Loaded>
    </Waiting>
  );
}

function Arranging({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const offer = offerOf(view, 'forward') ?? offerOf(view, 'changeNotary');
  const enabled = offer !== undefined;
  const notaries = useEndpoint(listNotaries, { params: { id: view.officeId } }, { enabled });
  const recorded = useEndpoint(getArrangement, { params: { id: view.id } }, { enabled });
  if (!offer) {
    const onPress = (): void => router.dismissTo(`/cases/${view.id}`);
    return (
      <Waiting>
        <EmptyState
          icon="lock-closed-outline"
          title={t('drafting.forward.closed')}
          action={{ label: t('drafting.forward.backToCase'), onPress }}
        />
      </Waiting>
    );
  }
  if (!notaries.data || !recorded.data) {
    return (
      <Waiting>
        <Loaded query={notaries}>{() => <Loaded query={recorded}>{() => null}</Loaded>}</Loaded>
      </Waiting>
    );
  }
  const { arrangement } = recorded.data;
  // The form starts again when what was recorded turns out newer than the cached copy.
  return (
    <ForwardForm
      key={arrangement?.checkCode}
      {...{ view, offer, arrangement }}
      notaries={notaries.data}
    />
  );
}

function Waiting({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <SettingsScreen title={t('drafting.forward.title')} onRefresh={refreshAll}>
      {children}
    </SettingsScreen>
  );
}
