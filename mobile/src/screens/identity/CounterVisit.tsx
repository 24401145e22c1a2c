import { requestCounterCheck } from '@notary/core/contract/identity';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Card, GroupRow, Sheet, Text } from '@/components';
import { useCountdown } from '@/hooks/use-countdown';
import { useT } from '@/lang';
import { useWatchAccount } from './use-watch-account';

/** A row of a group. It gets the code by which a notary verifies this person face to face. */
export function CounterVisit(): ReactNode {
  const t = useT();
  const request = useCommand(requestCounterCheck);
  const ask = (): void => request.mutate({});
  return (
    <>
      <GroupRow
        icon="business-outline"
        label={t('identity.visit.ask')}
        detail={t('identity.visit.askHint')}
        disabled={request.isPending}
        onPress={ask}
      />
      <Sheet visible={request.isSuccess} title={t('identity.visit.title')} onClose={request.reset}>
        {request.data && <CounterCode {...request.data} onRenew={ask} />}
      </Sheet>
    </>
  );
}

function CounterCode({
  code,
  expiresAt,
  onRenew,
}: {
  code: string;
  expiresAt: string;
  onRenew: () => void;
}): ReactNode {
  useWatchAccount();
  const t = useT();
  const left = useCountdown(expiresAt);
  return (
    <>
      {left.seconds > 0 ? (
        <Card tone="info">
          <Text variant="title" center testID="counter-code">
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Text>
          <Text variant="small" center>
            {t('identity.visit.expiresIn', { time: left.text })}
          </Text>
        </Card>
      ) : (
        <Button label={t('identity.visit.renew')} needsConnection onPress={onRenew} />
      )}
      <Text muted>{t('identity.visit.hint')}</Text>
    </>
  );
}
