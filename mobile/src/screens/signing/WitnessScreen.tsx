import { isCertification } from '@notary/core/cases/transactions';
import type { CaseView } from '@notary/core/contract/case-view';
import { getChecklist } from '@notary/core/contract/drafting';
import { startWitnessing, WitnessingInput } from '@notary/core/contract/signing';
import { Problem, wordingOf } from '@notary/core/problem';
import { unsignedParties } from '@notary/core/signing/round';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, refreshAll, upload, useEndpoint } from '@/api';
import {
  Button,
  BytesImage,
  Capture,
  Card,
  Checkbox,
  EmptyState,
  FieldError,
  Loaded,
  NeedsConnection,
  Notice,
  ProblemNotice,
  Section,
  SettingsScreen,
  Text,
  toast,
} from '@/components';
import type { Photo } from '@/device/photos';
import { useForm } from '@/hooks/use-form';
import { useT, useWording } from '@/lang';
import { offerOf } from '../cases/offers';
import { useCaseView } from '../cases/use-case-view';
import { PHOTO_STYLE } from './photo-style';

export function WitnessScreen(): ReactNode {
  const t = useT();
  const say = useWording();
  const query = useCaseView();
  const offer = query.data && offerOf(query.data, 'witness');
  if (query.data && offer && !offer.closed) return <WitnessForm view={query.data} />;
  const reason = offer?.closed?.reason ?? wordingOf('wrong_status');
  return (
    <SettingsScreen title={t('signing.witness.title')}>
      <Loaded query={query}>
        {() => <EmptyState icon="people-outline" title={say(reason)} />}
      </Loaded>
    </SettingsScreen>
  );
}

function WitnessForm({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const say = useWording();
  const checklist = useEndpoint(getChecklist, { params: { id: view.id } }).data;
  const doubtfulCard = checklist?.items.find(
    ({ rule, state }) => rule === 'valid-card' && state !== 'met',
  );
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [capturing, setCapturing] = useState(false);
  const form = useForm(WitnessingInput, {
    presentPartyIds: [] as string[],
    originalsCompared: false,
    noConflict: false,
  });
  const present = form.field('presentPartyIds');
  const unsignedIds = unsignedParties(view.signatures).map(({ signerId }) => signerId);
  const waiting = view.parties.filter(({ userId }) => userId && unsignedIds.includes(userId));
  const needsPhoto = !isCertification(view.type);

  const submit = form.submit(async confirmed => {
    if (needsPhoto && !photo) throw new Problem('witness_photo_required');
    const photoRef = photo ? await upload(photo, 'witness') : undefined;
    await api(startWitnessing, { params: { id: view.id }, body: { ...confirmed, photoRef } });
    await refreshAll();
    toast(t('signing.witness.started'));
    router.dismissTo(`/cases/${view.id}/signing`);
  });
  const tick = (id: string, ticked: boolean): void =>
    present.onChange([...present.value.filter(other => other !== id), ...(ticked ? [id] : [])]);

  return (
    <SettingsScreen
      title={t('signing.witness.title')}
      footer={
        <>
          <ProblemNotice error={form.problem} />
          <Button
            label={t('signing.witness.submit')}
            needsConnection
            busy={form.busy}
            onPress={submit}
          />
        </>
      }
    >
      <NeedsConnection />
      <Section icon="people-outline" title={t('signing.witness.present')}>
        <Card>
          {waiting.map(({ id, fullName, capacity }) => (
            <Checkbox
              key={id}
              label={fullName ?? ''}
              detail={capacity && t(`model.capacity.${capacity}`)}
              value={present.value.includes(id)}
              onChange={ticked => tick(id, ticked)}
            />
          ))}
          <FieldError error={present.error} />
          <Text variant="small" muted>
            {t('signing.witness.presentHint')}
          </Text>
        </Card>
      </Section>
      <Section icon="shield-checkmark-outline" title={t('signing.witness.confirm')}>
        {doubtfulCard && <Notice tone="caution" message={say(doubtfulCard.finding)} />}
        <Card>
          <Checkbox label={t('signing.witness.originals')} {...form.field('originalsCompared')} />
          <Checkbox label={t('signing.witness.noConflict')} {...form.field('noConflict')} />
        </Card>
      </Section>
      {needsPhoto && (
        <Section icon="camera-outline" title={t('signing.witness.photo')}>
          <Card>
            {photo && (
              <BytesImage
                bytes={photo.bytes}
                label={t('signing.witness.photoLabel')}
                fit="contain"
                style={PHOTO_STYLE}
              />
            )}
            <Text variant="small" muted>
              {t('signing.witness.photoHint')}
            </Text>
            <Button
              variant="secondary"
              icon="camera-outline"
              label={t(photo ? 'signing.witness.retakePhoto' : 'signing.witness.takePhoto')}
              onPress={() => setCapturing(true)}
            />
          </Card>
        </Section>
      )}
      <Capture
        visible={capturing}
        purpose="witness"
        title={t('signing.witness.photoLabel')}

        specimens={['witness-photo']}
        onPhoto={taken => {
          setPhoto(taken);
          setCapturing(false);
        }}
        onClose={() => setCapturing(false)}
      />
    </SettingsScreen>
  );
}
