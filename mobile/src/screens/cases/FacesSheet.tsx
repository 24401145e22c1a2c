import { PartyPhoto, type CaseView, type Party } from '@notary/core/contract/case-view';
import { getPartyPhoto, verifyPartyAtCounter } from '@notary/core/contract/cases';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand } from '@/api';
import {
  Button,
  Checkbox,
  Fact,
  ProblemNotice,
  RemoteImage,
  Row,
  Sheet,
  Text,
  toast,
} from '@/components';
import { useBlockScreenshots } from '@/device/screen-capture';
import { useT } from '@/lang';
import { radius, space } from '@/theme';
import { OutcomeNotice } from '../identity/OutcomeNotice';
import { offerOf } from './offers';

interface Props {
  view: CaseView;
  party: Party;
  onClose: () => void;
}

/** The notary's look at a party: their card beside their selfie, or the check at the counter. */
export function FacesSheet({ view, party, onClose }: Props): ReactNode {
  const t = useT();
  useBlockScreenshots();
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
    <Sheet visible title={party.fullName ?? t('cases.party.unnamed')} onClose={onClose}>
      <Fact label={t('common.idNumber')} value={party.idNumber} mono />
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
  const [large, setLarge] = useState(false);
  const photos = PartyPhoto.options.map(photo => (
    <View key={photo} style={[styles.side, !large && { flex: photo === 'card' ? 2 : 1 }]}>
      <Text variant="label" muted>
        {t(`cases.party.${photo}`)}
      </Text>
      {party.photos.includes(photo) ? (
        <RemoteImage
          endpoint={getPartyPhoto}
          input={{ params: { id: party.caseId, partId: party.id, photo } }}
          label={t(`cases.party.${photo}`)}
          fit="contain"
          style={large ? styles.large : styles.small}
        />
      ) : (
        <Text muted>{t('cases.party.noPhoto')}</Text>
      )}
    </View>
  ));
  return (
    <>
      {large ? photos : <Row align="flex-start">{photos}</Row>}
      <Button
        small
        variant="plain"
        label={t(large ? 'cases.page.zoomOut' : 'cases.page.zoomIn')}
        onPress={() => setLarge(!large)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.xs },
  small: { width: '100%', height: 160, borderRadius: radius.row },
  large: { width: '100%', height: 270, borderRadius: radius.row },
});
