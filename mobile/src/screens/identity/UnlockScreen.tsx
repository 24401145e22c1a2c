import { disownAccount } from '@notary/core/contract/accounts';
import { unlockDevice } from '@notary/core/contract/identity';
import { useState, type ReactNode } from 'react';
import { api, refreshAll, useCommand } from '@/api';
import {
  Button,
  ConfirmSheet,
  Group,
  GroupRow,
  Hero,
  NeedsConnection,
  ProblemNotice,
  HeroScreen,
  SignOutButton,
} from '@/components';
import { useT } from '@/lang';
import { goHome } from '@/navigation/go';
import { useUser } from '@/stores/session';
import { CounterVisit } from './CounterVisit';
import { OutcomeNotice } from './OutcomeNotice';
import { SelfieStep } from './SelfieStep';
import { attemptsRefusal, useEkycStanding } from './standing';
import { useWatchAccount } from './use-watch-account';

export function UnlockScreen(): ReactNode {
  const t = useT();
  if (!useUser()?.deviceKnown) return <Lock />;
  return (
    <HeroScreen onBack={goHome} footer={<Button label={t('common.continue')} onPress={goHome} />}>
      <Hero icon="lock-open-outline" tone="good" title={t('identity.unlock.done')} />
    </HeroScreen>
  );
}

/** Whoever is here may be a stranger with a recycled number, so it shows nothing of the owner. */
function Lock(): ReactNode {
  useWatchAccount();
  const t = useT();
  const standing = useEkycStanding();
  const [open, setOpen] = useState<'selfie' | 'disown' | null>(null);
  const unlock = useCommand(unlockDevice, { quiet: true });
  const close = (): void => setOpen(null);

  function check(selfieRef: string): void {
    close();
    unlock.mutate({ body: { selfieRef } });
  }

  return (
    <HeroScreen onRefresh={standing.refetch}>
      <Hero
        icon="lock-closed-outline"
        title={t('identity.unlock.title')}
        subtitle={t('identity.unlock.subtitle')}
      />
      <NeedsConnection />
      <OutcomeNotice outcome={unlock.data} />
      <ProblemNotice error={unlock.error} />
      <Button
        label={t('identity.unlock.selfie')}
        icon="happy-outline"
        needsConnection
        closed={attemptsRefusal(standing.data)}
        busy={unlock.isPending}
        onPress={() => setOpen('selfie')}
      />
      <Group title={t('identity.unlock.otherWays')}>
        <GroupRow
          icon="phone-portrait-outline"
          label={t('identity.unlock.approve')}
          detail={t('identity.unlock.approveHint', { mark: standing.data?.deviceMark ?? '…' })}
        />
        <CounterVisit />
        <GroupRow
          icon="person-remove-outline"
          label={t('identity.unlock.notMine')}
          detail={t('identity.unlock.notMineHint')}
          onPress={() => setOpen('disown')}
        />
      </Group>
      <SignOutButton />
      {open === 'selfie' && <SelfieStep onSelfie={check} onClose={close} />}
      <ConfirmSheet
        visible={open === 'disown'}
        title={t('identity.unlock.notMineTitle')}
        message={t('identity.unlock.notMineMessage')}
        confirmLabel={t('identity.unlock.notMineConfirm')}
        destructive
        needsConnection
        onConfirm={() => api(disownAccount).then(refreshAll)}
        onClose={close}
      />
    </HeroScreen>
  );
}
