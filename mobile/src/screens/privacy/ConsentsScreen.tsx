import { EKYC_CONSENT_VERSION } from '@notary/core/contract/identity';
import { listConsents, withdrawConsent, type Consents } from '@notary/core/contract/privacy';
import { EKYC_CONSENT_TEXTS } from '@notary/core/identity/consent';
import { formatDay, formatInstant, vietnamDay } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { api, refreshAll, useEndpoint } from '@/api';
import {
  Button,
  ConfirmSheet,
  Group,
  GroupRow,
  Loaded,
  SettingsScreen,
  StatusPill,
} from '@/components';
import { useT, useWording } from '@/lang';

export function ConsentsScreen(): ReactNode {
  const t = useT();
  const say = useWording();
  const query = useEndpoint(listConsents, {});
  return (
    <SettingsScreen title={t('privacy.consents.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {data => (
          <>
            <Standing {...data} />
            <History {...data} />
          </>
        )}
      </Loaded>
      <Group title={t('privacy.consents.text')}>
        {EKYC_CONSENT_TEXTS[EKYC_CONSENT_VERSION].map(({ title, text }) => (
          <GroupRow key={title.en} label={say(title)} detail={say(text)} />
        ))}
      </Group>
    </SettingsScreen>
  );
}

function Standing({ consents, photos }: Consents): ReactNode {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const inForce = consents.some(({ withdrawnAt }) => withdrawnAt === null);
  const state = inForce ? 'inForce' : consents.length > 0 ? 'withdrawn' : 'none';
  return (
    <>
      <Group>
        <GroupRow
          icon="shield-checkmark-outline"
          label={t('privacy.consents.purpose')}
          trailing={
            <StatusPill
              small
              tone={inForce ? 'good' : 'neutral'}
              label={t(`privacy.consents.${state}`)}
            />
          }
        />
      </Group>
      <Group title={t('privacy.consents.photos')} footer={t('privacy.consents.photosNote')}>
        {photos.length === 0 && <GroupRow label={t('privacy.consents.noPhotos')} />}
        {photos.map(({ kind, keptUntil }) => (
          <GroupRow
            key={kind}
            icon={kind === 'selfie' ? 'person-circle-outline' : 'id-card-outline'}
            label={t(`privacy.consents.photo.${kind}`)}
            detail={t('privacy.consents.keptUntil', {
              day: formatDay(vietnamDay(new Date(keptUntil))),
            })}
          />
        ))}
      </Group>
      {(inForce || photos.length > 0) && (
        <Button
          variant="danger"
          label={t('privacy.consents.withdraw')}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        visible={asking}
        title={t('privacy.consents.withdrawTitle')}
        message={t('privacy.consents.withdrawMessage')}
        confirmLabel={t('privacy.consents.confirm')}
        destructive
        needsConnection
        onConfirm={() => api(withdrawConsent, { body: { purpose: 'ekyc' } }).then(refreshAll)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function History({ consents }: Consents): ReactNode {
  const t = useT();
  if (consents.length === 0) return null;
  const at = (instant: string): { time: string } => ({ time: formatInstant(new Date(instant)) });
  return (
    <Group title={t('privacy.consents.history')}>
      {consents.map(({ id, givenAt, withdrawnAt, deviceMark: mark, version }) => (
        <GroupRow
          key={id}
          label={t('privacy.consents.givenAt', at(givenAt))}
          detail={[
            t('privacy.consents.source', { mark, version }),
            ...(withdrawnAt ? [t('privacy.consents.withdrawnAt', at(withdrawnAt))] : []),
          ].join('\n')}
        />
      ))}
    </Group>
  );
}
