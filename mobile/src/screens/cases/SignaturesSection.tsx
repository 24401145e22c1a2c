import type { CaseView } from '@notary/core/contract/case-view';
import type { SignatureStatus } from '@notary/core/model';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Card, Section, StatusPill, Text, WithState } from '@/components';
import { useT } from '@/lang';
import type { Tone } from '@/theme';

const TONES: Record<SignatureStatus, Tone> = {
  requested: 'caution',
  signed: 'good',
  rejected: 'bad',
};

export function SignaturesSection({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { signatures, parties, status } = view;
  if (status === 'cancelled') return null;

  const roleOf = (signerId: string): string => {
    const capacity = parties.find(party => party.userId === signerId)?.capacity;
    return capacity ? t(`model.capacity.${capacity}`) : t('cases.detail.notary');
  };
  return (
    <Section icon="create-outline" title={t('cases.detail.signatures')}>
      <Card>
        {signatures.length === 0 && <Text muted>{t('cases.detail.noSignatures')}</Text>}
        {signatures.map(({ id, signerId, signerName, signedAt, ...signature }) => (
          <WithState
            key={id}
            state={
              <StatusPill
                small
                tone={TONES[signature.status]}
                label={t(`model.signatureStatus.${signature.status}`)}
              />
            }
          >
            <Text variant="label" muted>
              {roleOf(signerId)}
            </Text>
            <Text variant="value">{signerName}</Text>
            {signedAt !== null && (
              <Text variant="small" muted>
                {formatInstant(new Date(signedAt))}
              </Text>
            )}
          </WithState>
        ))}
      </Card>
    </Section>
  );
}
