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
import { CheckNotice } from './CheckNotice';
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
      {party.verification === 'verified' && (
        <Row align="flex-start">
          {PartyPhoto.options.map(photo => (
            <View key={photo} style={[styles.side, photo === 'card' && styles.card]}>
              <Text variant="label" muted>
                {t(`cases.party.${photo}`)}
              </Text>
              {party.photos.includes(photo) ? (
                <RemoteImage
                  endpoint={getPartyPhoto}
                  input={{ params: { ...params, photo } }}
                  label={t(`cases.party.${photo}`)}
                  fit="contain"
                  style={styles.photo}
                />
              ) : (
                <Text muted>{t('cases.party.noPhoto')}</Text>
              )}
            </View>
          ))}
        </Row>
      )}
      {party.verification !== 'verified' && offerOf(view, 'verifyAtCounter') && (
        <>
          <Checkbox label={t('cases.party.faceMatches')} value={matches} onChange={setMatches} />
          <CheckNotice outcome={verify.data} />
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

const styles = StyleSheet.create({
  side: { flex: 1, gap: space.xs },
  card: { flex: 2 },
  photo: { width: '100%', height: 180, borderRadius: radius.row },
});
