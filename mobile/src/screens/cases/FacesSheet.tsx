import type { CaseView, Party, PartyPhoto } from '@notary/core/contract/case-view';
import { getPartyPhoto, verifyPartyAtCounter } from '@notary/core/contract/cases';
import { getCardPortrait } from '@notary/core/contract/recognition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useCommand } from '@/api';
import {
  Button,
  Checkbox,
  Fact,
  MaskedId,
  ProblemNotice,
  RemoteImage,
  Row,
  Sheet,
  Text,
  toast,
} from '@/components';
import { useT } from '@/lang';
import { space } from '@/theme';
import { OutcomeNotice } from '../identity/OutcomeNotice';
import { offerOf } from './offers';

interface Props {
  view: CaseView;
  party: Party;
  onClose: () => void;
}

/** The notary's look at a party: their card's portrait beside their selfie, or the check at the counter. */
export function FacesSheet({ view, party, onClose }: Props): ReactNode {
  const t = useT();
  const params = { id: view.id, partId: party.id };
  const [matches, setMatches] = useState(false);
  const verify = useCommand(verifyPartyAtCounter, {
    quiet: true,
    onSuccess({ result }) {
      if (result !== 'match') return;
      toast(t('cases.party.verified'));
      onClose();
    },
  });

  return (
    <Sheet visible secret title={party.fullName ?? t('cases.party.unnamed')} onClose={onClose}>
      <Fact label={t('common.idNumber')}>
        <MaskedId value={party.idNumber} />
      </Fact>
      {party.verification === 'verified' && <Faces party={party} />}
      {party.verification !== 'verified' && offerOf(view, 'verifyAtCounter') && (
        <>
          <Checkbox label={t('cases.party.faceMatches')} value={matches} onChange={setMatches} />
          <OutcomeNotice outcome={verify.data} />
          <ProblemNotice error={verify.error} />
          <Button
            label={t('common.confirm')}
            disabled={!matches}
            needsConnection
            busy={verify.isPending}
            onPress={() => verify.mutate({ params, body: { faceMatchesCard: true } })}
          />
        </>
      )}
    </Sheet>
  );
}

function Faces({ party }: { party: Party }): ReactNode {
  const t = useT();
  const [showsCard, setShowsCard] = useState(false);
  const params = { id: party.caseId, partId: party.id };
  const hasCard = party.photos.includes('card');
  const photo = (kind: PartyPhoto, style: ViewStyle): ReactNode => (
    <RemoteImage
      endpoint={getPartyPhoto}
      input={{ params: { ...params, photo: kind } }}
      label={t(`cases.party.${kind}`)}
      fit="contain"
      style={style}
    />
  );
  return (
    <>
      <Row align="flex-start">
        <Face label={t('cases.party.portrait')}>
          {hasCard && (
            <RemoteImage
              endpoint={getCardPortrait}
              input={{ params }}
              label={t('cases.party.portrait')}
              fit="contain"
              style={styles.face}
            />
          )}
        </Face>
        <Face label={t('cases.party.selfie')}>
          {party.photos.includes('selfie') && photo('selfie', styles.face)}
        </Face>
      </Row>
      {showsCard && photo('card', styles.card)}
      {hasCard && !showsCard && (
        <Button
          small
          variant="plain"
          label={t('cases.party.showCard')}
          onPress={() => setShowsCard(true)}
        />
      )}
    </>
  );
}

function Face({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <View style={styles.side}>
      {children || (
        <Text muted center>
          {t('cases.party.noPhoto')}
        </Text>
      )}
      <Text variant="label" center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, gap: space.xs },
  face: { width: '100%', aspectRatio: 3 / 4 },
  card: { width: '100%', aspectRatio: 4 / 3 },
});
