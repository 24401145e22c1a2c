import type { CaseView, Party } from '@notary/core/contract/case-view';
import type { Verification } from '@notary/core/model';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  MaskedId,
  RoundButton,
  Row,
  StatusPill,
  Text,
  type IconName,
} from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import type { Tone } from '@/theme';
import { offerOf } from './offers';

const VERIFICATION_LOOKS: Record<Verification, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'caution', icon: 'time-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark' },
  failed: { tone: 'bad', icon: 'close-circle' },
};

interface Props {
  view: CaseView;
  party: Party;
  capacity: ReactNode;
  onCompare: () => void;
  onEdit: (() => void) | undefined;
}

export function PartyCard({ view, party, capacity, onCompare, onEdit }: Props): ReactNode {
  const t = useT();
  const own = party.userId === useUser()?.id;
  const name = party.fullName ?? t('cases.party.unnamed');
  const atCounter =
    offerOf(view, 'verifyAtCounter') &&
    party.invitation === 'accepted' &&
    party.verification !== 'verified';
  const proof = [
    party.verifiedAt && formatInstant(new Date(party.verifiedAt)),
    party.verifiedByName && t('cases.party.atCounter', { name: party.verifiedByName }),
  ].filter(Boolean);

  return (
    <Card>
      <Row>
        <Column grow gap={0}>
          {party.capacity && !capacity && (
            <Text variant="label" muted>
              {t(`model.capacity.${party.capacity}`)}
            </Text>
          )}
          <Text variant="value">{own ? t('cases.party.you', { name }) : name}</Text>
        </Column>
        {onEdit && (
          <RoundButton
            icon="pencil"
            label={t('cases.party.edit', { name: party.fullName ?? party.phone })}
            onPress={onEdit}
          />
        )}
      </Row>
      <Row spread wrap>
        <MaskedId value={party.idNumber} />
        <Text muted>{party.phone}</Text>
      </Row>
      <Row wrap>
        <PartyState party={party} unsent={view.status === 'draft'} />
        {proof.length > 0 && (
          <Text variant="small" muted>
            {proof.join(' · ')}
          </Text>
        )}
      </Row>
      {capacity}
      {(atCounter || party.photos.length > 0) && (
        <Button
          small
          variant="secondary"
          icon="scan-outline"
          label={t(atCounter ? 'cases.party.verifyAtCounter' : 'cases.party.compare')}
          needsConnection
          onPress={onCompare}
        />
      )}
    </Card>
  );
}

function PartyState({ party, unsent }: { party: Party; unsent: boolean }): ReactNode {
  const t = useT();
  const { invitation, verification } = party;
  if (invitation === 'accepted') {
    return (
      <StatusPill
        small
        {...VERIFICATION_LOOKS[verification]}
        label={t(`model.verification.${verification}`)}
      />
    );
  }
  if (unsent)
    return <StatusPill small tone="neutral" icon="mail-outline" label={t('cases.party.notSent')} />;
  const tone = invitation === 'declined' ? 'bad' : 'caution';
  return (
    <StatusPill small tone={tone} icon="mail-outline" label={t(`model.invitation.${invitation}`)} />
  );
}
