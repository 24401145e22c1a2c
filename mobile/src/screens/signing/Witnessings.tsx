import type { CaseView } from '@notary/core/contract/case-view';
import { getWitnessPhoto, listWitnessings } from '@notary/core/contract/signing';
import { formatInstant, SECOND } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Button, Card, Fact, RemoteImage, Section } from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { PHOTO_STYLE } from './photo-style';

export function Witnessings({
  view,
  documentId,
}: {
  view: CaseView;
  documentId: string;
}): ReactNode {
  const t = useT();
  const mayLook = useUser()?.role === 'notary' && view.viewer === 'staff';
  const [shownId, setShownId] = useState<string | null>(null);
  const refetchInterval = view.status === 'awaiting_signatures' && 10 * SECOND;
  const { data = [] } = useEndpoint(
    listWitnessings,
    { params: { id: view.id } },
    { refetchInterval },
  );
  const witnessings = data.filter(witnessing => witnessing.documentId === documentId);
  if (witnessings.length === 0) return null;

  const namesOf = (signerIds: string[]): string =>
    view.signatures
      .filter(({ signerId }) => signerIds.includes(signerId))
      .map(({ signerName }) => signerName)
      .join(', ');
  return (
    <Section icon="people-outline" title={t('signing.witness.history')}>
      {witnessings.map(({ id, startedAt, presentSignerIds, hasPhoto }) => (
        <Card key={id}>
          <Fact label={formatInstant(new Date(startedAt))} value={namesOf(presentSignerIds)} />
          {shownId === id && (
            <RemoteImage
              endpoint={getWitnessPhoto}
              input={{ params: { id } }}
              label={t('signing.witness.photoLabel')}
              fit="contain"
              style={PHOTO_STYLE}
            />
          )}
          {shownId !== id && hasPhoto && mayLook && (
            <Button
              small
              variant="secondary"
              label={t('signing.witness.showPhoto')}
              onPress={() => setShownId(id)}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
