import * as pinApi from '@notary/core/contract/signing';
import type { CertificateState } from '@notary/core/signing/certificates';
import { formatDay, vietnamDay } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import {
  ConfirmSheet,
  EmptyState,
  Group,
  GroupRow,
  Loaded,
  NeedsConnection,
  SettingsScreen,
  Sheet,
  StatusPill,
  toast,
} from '@/components';
import { useT, type TextKey } from '@/lang';
import type { Tone } from '@/theme';
import { ChangePinSheet } from './ChangePinSheet';
import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';
import { ResetPin } from './ResetPin';
import { usePinState } from './use-pin-state';

type Task = 'set' | 'change' | 'reset' | 'renew' | 'report';

const TONES: Record<CertificateState, Tone> = {
  valid: 'good',
  expiring: 'caution',
  expired: 'bad',
  revoked: 'bad',
};

export function PinScreen(): ReactNode {
  const t = useT();
  const query = usePinState();
  const [task, setTask] = useState<Task | null>(null);
  return (
    <SettingsScreen title={t('signing.pin.title')} onRefresh={query.refetch}>
      <NeedsConnection />
      <Loaded query={query}>
        {state => (
          <>
            <Overview certificate={state.certificate} onTask={setTask} />
            {task && <TaskSheet task={task} state={state} onClose={() => setTask(null)} />}
          </>
        )}
      </Loaded>
    </SettingsScreen>
  );
}

interface OverviewProps extends Pick<pinApi.PinState, 'certificate'> {
  onTask: (task: Task) => void;
}

function Overview({ certificate, onTask }: OverviewProps): ReactNode {
  const t = useT();
  if (!certificate) {
    return (
      <EmptyState
        icon="keypad-outline"
        title={t('signing.pin.notSet')}
        message={t('signing.pin.notSetHint')}
        action={{ label: t('signing.pin.set'), onPress: () => onTask('set') }}
      />
    );
  }
  const { serial, expiresAt, state } = certificate;
  const row = (task: Task): { label: string; onPress: () => void } => ({
    label: t(`signing.pin.${task}`),
    onPress: () => onTask(task),
  });
  return (
    <>
      <Group>
        <GroupRow
          icon="ribbon-outline"
          label={t('signing.pin.certificate')}
          trailing={
            <StatusPill small tone={TONES[state]} label={t(`signing.pin.state.${state}`)} />
          }
        />
        <GroupRow
          label={t('signing.pin.validUntil')}
          value={formatDay(vietnamDay(new Date(expiresAt)))}
        />
        <GroupRow label={t('signing.pin.serial')} detail={serial} />
      </Group>
      <Group>
        {(state === 'expiring' || state === 'expired') && (
          <GroupRow icon="refresh-outline" {...row('renew')} />
        )}
        {state !== 'revoked' && <GroupRow icon="keypad-outline" {...row('change')} />}
        <GroupRow
          icon="help-circle-outline"
          detail={t('signing.pin.resetHint')}
          {...row('reset')}
        />
      </Group>
      {state !== 'revoked' && (
        <Group>
          <GroupRow icon="warning-outline" destructive {...row('report')} />
        </Group>
      )}
    </>
  );
}

interface TaskProps {
  task: Task;
  state: pinApi.PinState;
  onClose: () => void;
}

function TaskSheet({ task, state, onClose }: TaskProps): ReactNode {
  const t = useT();
  const telling = (outcome: TextKey): { quiet: true; onSuccess: () => void } => ({
    quiet: true,
    onSuccess() {
      toast(t(outcome));
      onClose();
    },
  });
  const set = useCommand(pinApi.setPin, telling('signing.pin.saved'));
  const renew = useCommand(pinApi.renewCertificate, telling('signing.pin.renewed'));
  const report = useCommand(pinApi.reportCompromise, telling('signing.pin.revoked'));

  switch (task) {
    case 'change':
      return <ChangePinSheet state={state} onClose={onClose} />;
    case 'reset':
      return <ResetPin onClose={onClose} />;
    case 'set':
      return (
        <Sheet visible secret title={t('signing.pin.set')} onClose={onClose}>
          <ChoosePin
            busy={set.isPending}
            error={set.error}
            onChosen={pin => set.mutate({ body: { pin } })}
          />
        </Sheet>
      );
    case 'renew':
      return (
        <Sheet visible secret title={t('signing.pin.renew')} onClose={onClose}>
          <EnterPin
            state={state}
            prompt={t('signing.pin.enter')}
            busy={renew.isPending}
            error={renew.error}
            onPin={pin => renew.mutate({ body: { pin } })}
          />
        </Sheet>
      );
    case 'report':
      return (
        <ConfirmSheet
          visible
          destructive
          needsConnection
          title={t('signing.pin.report')}
          message={t('signing.pin.reportMessage')}
          confirmLabel={t('signing.pin.revoke')}
          onConfirm={() => report.mutateAsync({})}
          onClose={onClose}
        />
      );
  }
}
