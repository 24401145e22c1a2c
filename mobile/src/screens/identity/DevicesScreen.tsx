import {
  approveDevice,
  listDevices,
  revokeDevice,
  type Device,
} from '@notary/core/contract/accounts';
import { formatInstant, SECOND } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { api, refreshAll, useEndpoint } from '@/api';
import { Button, ConfirmSheet, ListRow, ListScreen, Row, StatusPill } from '@/components';
import { useT } from '@/lang';

const COMMANDS = { approve: approveDevice, revoke: revokeDevice };
type Command = keyof typeof COMMANDS;

const TONES = {
  current: 'good',
  waiting: 'caution',
  signedIn: 'info',
  signedOut: 'neutral',
} as const;

function stateOf({ current, known, signedIn }: Device): keyof typeof TONES {
  if (current) return 'current';
  if (!known) return 'waiting';
  return signedIn ? 'signedIn' : 'signedOut';
}

export function DevicesScreen(): ReactNode {
  const t = useT();
  const list = useEndpoint(listDevices, {}, { refetchInterval: 5 * SECOND });
  const [asked, setAsked] = useState<{ command: Command; device: Device } | null>(null);
  return (
    <ListScreen
      title={t('identity.devices.title')}
      list={list}
      items={list.data}
      keyOf={({ id }) => id}
      empty={{ icon: 'phone-portrait-outline', title: t('identity.devices.empty') }}
      renderItem={(device, index) => (
        <DeviceRow device={device} index={index} onAsk={command => setAsked({ command, device })} />
      )}
    >
      {asked && (
        <ConfirmSheet
          visible
          title={t(`identity.devices.${asked.command}Title`, { mark: asked.device.mark })}
          message={t(`identity.devices.${asked.command}Message`, { mark: asked.device.mark })}
          confirmLabel={t(`identity.devices.${asked.command}`)}
          destructive={asked.command === 'revoke'}
          needsConnection
          onConfirm={() =>
            api(COMMANDS[asked.command], { params: { id: asked.device.id } }).then(refreshAll)
          }
          onClose={() => setAsked(null)}
        />
      )}
    </ListScreen>
  );
}

function DeviceRow({
  device,
  index,
  onAsk,
}: {
  device: Device;
  index: number;
  onAsk: (command: Command) => void;
}): ReactNode {
  const t = useT();
  const state = stateOf(device);
  return (
    <ListRow
      index={index}
      icon="phone-portrait-outline"
      tone={TONES[state]}
      title={`${device.name ?? t('identity.devices.unnamed')} · ${device.mark}`}
      meta={t('identity.devices.lastSeen', { time: formatInstant(new Date(device.lastSeenAt)) })}

      status={<StatusPill small tone={TONES[state]} label={t(`identity.devices.${state}`)} />}
    >
      {!device.current && (
        <Row wrap>
          {!device.known && (
            <Button small label={t('identity.devices.approve')} onPress={() => onAsk('approve')} />
          )}
          <Button
            small
            variant="danger"
            label={t('identity.devices.revoke')}
            onPress={() => onAsk('revoke')}
          />
        </Row>
      )}
    </ListRow>
  );
}
