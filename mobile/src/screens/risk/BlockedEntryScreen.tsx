import {
  getBlockedEntry,
  releaseBlockedEntry,
  type BlockedEntry,
} from '@notary/core/contract/risk-blocks';
import { formatDay, formatInstant } from '@notary/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand, useEndpoint } from '@/api';
import {
  Button,
  Card,
  Fact,
  Hero,
  Loaded,
  MaskedId,
  ReasonSheet,
  HeroScreen,
  Section,
} from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { EntryState, lookOf } from './EntryState';

export function BlockedEntryScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(getBlockedEntry, { params: { id } });
  const release = useCommand(releaseBlockedEntry, { quiet: true });
  const [releasing, setReleasing] = useState(false);
  const mayRelease = useUser()?.role === 'manager' && query.data?.state === 'in_force';

  return (
    <HeroScreen
      onRefresh={query.refetch}
      footer={
        mayRelease && (
          <Button
            needsConnection
            label={t('risk.list.release')}
            onPress={() => setReleasing(true)}
          />
        )
      }
    >
      <Loaded query={query}>{entry => <EntryFacts entry={entry} />}</Loaded>
      <ReasonSheet
        visible={releasing}
        title={t('risk.list.releaseTitle')}
        message={t('risk.list.releaseHint')}
        label={t('risk.list.releaseReason')}
        confirmLabel={t('risk.list.release')}
        schema={releaseBlockedEntry.body.shape.reason}
        onConfirm={reason => release.mutateAsync({ params: { id }, body: { reason } })}
        onClose={() => setReleasing(false)}
      />
    </HeroScreen>
  );
}

function EntryFacts({ entry }: { entry: BlockedEntry }): ReactNode {
  const t = useT();
  const { kind, assetIds, fullName, idNumber, note, endsOn, release } = entry;
  const signed = (name: string, at: string): string => `${name} · ${formatInstant(new Date(at))}`;
  return (
    <>
      <Hero {...lookOf(entry)} title={t(`risk.list.kind.${kind}`)} subtitle={entry.reference}>
        <EntryState entry={entry} />
      </Hero>
      {release && (
        <Card>
          <Fact label={t('risk.list.releaseReason')} value={release.reason} />
          <Fact label={t('risk.list.releasedBy')} value={signed(release.by, release.at)} />
        </Card>
      )}
      <Section icon="home-outline" title={t('risk.list.subject')}>
        <Card>
          {assetIds.length > 0 && <Fact label={t('risk.assets')} value={assetIds.join('\n')} />}
          {fullName && <Fact label={t('common.fullName')} value={fullName} />}
          {idNumber && (
            <Fact label={t('common.idNumber')}>
              <MaskedId value={idNumber} />
            </Fact>
          )}
          {note && <Fact label={t('risk.list.note')} value={note} />}
        </Card>
      </Section>
      <Section icon="document-text-outline" title={t('risk.list.source')}>
        <Card>
          <Fact label={t('risk.list.issuer')} value={entry.issuer} />
          <Fact label={t('risk.list.issuedOn')} value={formatDay(entry.issuedOn)} />
          <Fact
            label={t('risk.list.endsOn')}
            value={endsOn ? formatDay(endsOn) : t('risk.list.untilReleased')}
          />
          <Fact label={t('risk.list.addedBy')} value={signed(entry.addedBy, entry.createdAt)} />
        </Card>
      </Section>
    </>
  );
}
