import type { Specimen } from '@notary/core/contract/demo';
import type { PhotoPurpose } from '@notary/core/photos';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { tapFeedback } from '@/device/haptics';
import { pickPictures, preparePhoto, type Photo } from '@/device/photos';
import type { Shutter } from '@/device/viewfinder-props';
import { useProblemText, useT } from '@/lang';
import { dismissToast, toast } from '@/stores/toast';
import { overlay, radius, space } from '@/theme';
import { Button } from '../Button';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Unrecorded } from '../Unrecorded';
import { CameraStage } from './CameraStage';
import type { FrameShape } from './Corners';
import { fetchSpecimen, SpecimenButton } from './SpecimenButton';

/** A selfie and a signing photo are evidence of this moment, so neither may come from the library. */
const SETUPS: Record<PhotoPurpose, { shape: FrameShape | null; library: boolean }> = {
  id_front: { shape: 'card', library: true },
  id_back: { shape: 'card', library: true },
  page: { shape: 'page', library: true },
  selfie: { shape: 'oval', library: false },
  witness: { shape: null, library: false },
};

interface Props {
  visible: boolean;
  purpose: PhotoPurpose;
  title: string;
  specimens?: readonly Specimen[];
  /** It stays open for more photos, and shows `count` and a Done button. */
  multiple?: boolean;
  count?: number;
  /** What this throws is shown over the camera, for another try. */
  onPhoto: (photo: Photo) => unknown;
  onClose: () => void;
}

export function Capture({ visible, ...props }: Props): ReactNode {
  return (
    visible && (
      <Unrecorded>
        <OpenCapture {...props} />
      </Unrecorded>
    )
  );
}

function OpenCapture({
  purpose,
  title,
  specimens = [],
  multiple = false,
  count = 0,
  onPhoto,
  onClose,
}: Omit<Props, 'visible'>): ReactNode {
  const t = useT();
  const explain = useProblemText();
  const shutter = useRef<Shutter>(null);
  const { shape, library } = SETUPS[purpose];

  // Several pictures arrive over several renders, and each must meet the caller's newest state.
  const receiver = useRef(onPhoto);
  useEffect(() => {
    receiver.current = onPhoto;
  });

  const complain = (error: unknown): void => toast(explain(error), 'bad');
  const hand = async (photo: Photo): Promise<void> => {
    await receiver.current(photo);
    tapFeedback();
  };
  const work = useMutation({
    mutationFn: (job: () => Promise<unknown>) => job(),
    onMutate: dismissToast,
    onError: complain,
  });

  async function take(): Promise<void> {
    const uri = await shutter.current?.takePicture();
    if (uri) await hand(await preparePhoto(uri, purpose));
  }

  /** One unusable picture does not cost the others. */
  async function pick(): Promise<void> {
    for (const uri of await pickPictures(multiple))
      await preparePhoto(uri, purpose).then(hand).catch(complain);
  }

  const busy = work.isPending;
  return (
    <CameraStage
      shutter={shutter}
      title={title}
      hint={t(`shell.hint.${purpose}`)}
      shape={shape}
      hasSpecimens={specimens.length > 0}
      facing={purpose === 'selfie' ? 'front' : 'back'}
      onClose={onClose}
      controls={ready => (
        <>
          <View style={styles.controls}>
            <View style={styles.side}>
              {library && (
                <RoundButton
                  overCamera
                  icon="images-outline"
                  label={t('shell.camera.library')}
                  disabled={busy}
                  onPress={() => work.mutate(pick)}
                />
              )}
            </View>
            <Tappable
              label={t('shell.camera.take')}
              disabled={!ready || busy}
              onPress={() => work.mutate(take)}
              style={[styles.ring, !ready && !busy && styles.off]}
            >
              <View style={styles.shutter}>
                {busy && (
                  <ActivityIndicator color={overlay.ground} aria-label={t('common.loading')} />
                )}
              </View>
            </Tappable>
            <View style={styles.side}>
              {multiple && (
                <>
                  <Button small label={t('common.done')} busy={busy} onPress={onClose} />
                  <Text variant="label" color={overlay.ink} aria-live="polite">
                    {t('shell.camera.taken', { count })}
                  </Text>
                </>
              )}
            </View>
          </View>
          <SpecimenButton
            specimens={specimens}
            disabled={busy}
            onChoose={name => work.mutate(() => fetchSpecimen(name).then(hand))}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 420 },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
  ring: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: overlay.ink,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: overlay.ink,
  },
  off: { opacity: 0.35 },
});
