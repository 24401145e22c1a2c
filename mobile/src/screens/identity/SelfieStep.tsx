import type { ReactNode } from 'react';
import { upload } from '@/api';
import { Capture, Loaded, Notice, Sheet } from '@/components';
import { useT, useWording } from '@/lang';
import { useUser } from '@/stores/session';
import { ConsentForm } from './ConsentForm';
import { specimensFor } from './specimens';
import { attemptsRefusal, useEkycStanding } from './standing';

interface Props {
  /** Gets the uploaded selfie. What it throws is shown over the camera, for another try. */
  onSelfie: (selfieRef: string) => unknown;
  onClose: () => void;
}

/** Consent, if this device has not given it, then the camera. It is open for as long as it is drawn. */
export function SelfieStep({ onSelfie, onClose }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const user = useUser();
  const standing = useEkycStanding();
  const refusal = attemptsRefusal(standing.data);
  const title = t('identity.register.steps.selfie');

  if (standing.data?.consented && !refusal) {
    return (
      <Capture
        visible
        purpose="selfie"
        title={title}

        specimens={specimensFor(user, 'selfie')}
        onPhoto={async photo => onSelfie(await upload(photo, 'selfie'))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      visible
      title={standing.data && !refusal ? t('identity.consent.title') : title}
      onClose={onClose}
    >
      <Loaded query={standing}>
        {() => (refusal ? <Notice tone="bad" message={say(refusal)} /> : <ConsentForm />)}
      </Loaded>
    </Sheet>
  );
}
