import {
  verifyIdentity,
  type CardSide,
  type CheckOutcome,
  type ClaimedDetails,
} from '@notary/core/contract/identity';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { upload, useCommand } from '@/api';
import { Capture } from '@/components';
import type { Photo } from '@/device/photos';
import { useBlockScreenshots } from '@/device/screen-capture';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { ConfirmStep } from './ConfirmStep';
import { FailedStep } from './FailedStep';
import { IntroStep } from './IntroStep';
import { specimensFor } from './specimens';
import { useCardScan } from './use-card-scan';
import { VerifiedStep } from './VerifiedStep';

type Shot = CardSide | 'selfie';

const SHOTS = {
  id_front: { step: 'front', specimen: 'id-front' },
  id_back: { step: 'back', specimen: 'id-back' },
  selfie: { step: 'selfie', specimen: 'selfie' },
} as const;

/**
 * Consent, both sides of the card, a selfie while the card is read, confirmation, and the outcome.
 * With `?card=new` a verified person goes through it again, for a card that replaces their old one.
 */
export function RegisterScreen(): ReactNode {
  useBlockScreenshots();
  const t = useT();
  const user = useUser();
  const renewing = useLocalSearchParams<{ card?: string }>().card === 'new';
  const card = useCardScan();
  const [shot, setShot] = useState<Shot | null>(null);
  const [selfieRef, setSelfieRef] = useState<string | null>(null);
  /** What the user last confirmed of this card, so that another try keeps their corrections. */
  const [confirmed, setConfirmed] = useState<ClaimedDetails | null>(null);
  const [failure, setFailure] = useState<CheckOutcome | null>(null);
  const verify = useCommand(verifyIdentity, { quiet: true });

  async function take(taken: Shot, photo: Photo): Promise<void> {
    if (taken === 'selfie') {
      setSelfieRef(await upload(photo, 'selfie'));
      setFailure(null);
      return setShot(null);
    }
    await card.add(taken, photo);
    if (taken === 'id_front') return setShot('id_back');
    setConfirmed(null);
    setShot(selfieRef ? null : 'selfie');
  }

  async function submit(details: ClaimedDetails, selfie: string): Promise<void> {
    setConfirmed(details);
    const outcome = await verify.mutateAsync({ body: { ...details, selfieRef: selfie } });
    if (outcome.result === 'match') return;
    setFailure(outcome);
    setSelfieRef(null);
  }

  const isDone = user?.ekycStatus === 'verified' && (!renewing || verify.data?.result === 'match');
  if (isDone) return <VerifiedStep user={user} />;
  const retake = {
    onRetakeCard: () => setShot('id_front'),
    onRetakeSelfie: () => setShot('selfie'),
  };
  return (
    <>
      {failure ? (
        <FailedStep outcome={failure} {...retake} />
      ) : selfieRef ? (
        <ConfirmStep
          card={card}
          confirmed={confirmed}
          onSubmit={details => submit(details, selfieRef)}
          {...retake}
        />
      ) : (
        <IntroStep
          renewing={renewing}
          onStart={() => setShot(card.reading && !card.error ? 'selfie' : 'id_front')}
        />
      )}
      {shot && (
        <Capture
          visible
          purpose={shot}
          title={t(`identity.register.steps.${SHOTS[shot].step}`)}

          specimens={specimensFor(user, SHOTS[shot].specimen)}
          onPhoto={photo => take(shot, photo)}
          onClose={() => setShot(null)}
        />
      )}
    </>
  );
}
