import {
  getErasurePlan,
  listDeletionRequests,
  requestDeletion,
  type DeletionReceipt,
} from '@notary/core/contract/privacy';
import { DELETION_WAIT } from '@notary/core/privacy/schedule';
import { DAY, MINUTE, SECOND } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { refreshAll, useEndpoint, useIsDemo, useOnline, useQueuedCommand } from '@/api';
import {
  Button,
  ConfirmSheet,
  Loaded,
  Notice,
  OutboxList,
  SettingsScreen,
  Text,
} from '@/components';
import { useT, useWording } from '@/lang';
import { DeletionResult } from './DeletionResult';
import { OpenRequest } from './OpenRequest';
import { ErasedGroup, KeptGroup } from './PlanGroups';

export function DeletionScreen(): ReactNode {
  const t = useT();
  const online = useOnline();
  const requests = useEndpoint(
    listDeletionRequests,
    {},
    { refetchInterval: data => data?.[0]?.status === 'open' && 3 * SECOND },
  );
  return (
    <SettingsScreen title={t('privacy.deletion.title')} onRefresh={refreshAll}>
      <OutboxList />
      {online || requests.data ? (
        <Loaded query={requests}>
          {([latest]) =>
            latest?.status === 'open' ? (
              <OpenRequest request={latest} />
            ) : (
              <Offer refused={latest} />
            )
          }
        </Loaded>
      ) : (
        <Offer />
      )}
    </SettingsScreen>
  );
}

/** `refused` is the last request, which left the account standing. Offline, a new one is queued. */
function Offer({ refused }: { refused?: DeletionReceipt }): ReactNode {
  const t = useT();
  const say = useWording();
  const query = useEndpoint(getErasurePlan, {});
  const [asking, setAsking] = useState(false);
  const label = t(refused ? 'privacy.deletion.requestAgain' : 'privacy.deletion.request');
  const request = useQueuedCommand(requestDeletion, { label: () => label, quiet: true });
  const wait = useIsDemo()
    ? t('privacy.deletion.minutes', { count: DELETION_WAIT.demo / MINUTE })
    : t('privacy.deletion.days', { count: DELETION_WAIT.serve / DAY });
  const warning = t('privacy.deletion.wait', { wait });
  return (
    <>
      {refused && <DeletionResult receipt={refused} />}
      <Loaded query={query}>
        {plan => (
          <>
            {plan.refusal && !refused && (
              <Notice
                tone="info"
                title={t('privacy.deletion.accountStays')}
                message={say(plan.refusal)}
              />
            )}
            <ErasedGroup plan={plan} />
            <KeptGroup plan={plan} />
          </>
        )}
      </Loaded>
      <Text variant="small" muted center>
        {warning}
      </Text>
      <Button variant="danger" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('privacy.deletion.confirmTitle')}
        message={warning}
        confirmLabel={t('privacy.deletion.confirm')}
        destructive
        onConfirm={() => request.mutateAsync({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
