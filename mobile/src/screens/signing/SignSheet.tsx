import { renewCertificate, setPin, signDocument } from '@notary/core/contract/signing';
import { isProblem, wordingOf } from '@notary/core/problem';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api, useAction } from '@/api';
import { Button, Loaded, Notice, Sheet, Text } from '@/components';
import { useT, useWording } from '@/lang';
import { ChoosePin } from '../pin/ChoosePin';
import { EnterPin } from '../pin/EnterPin';
import { usePinState } from '../pin/use-pin-state';

interface Props {
  title: string;
  message: string;
  documentId: string;
  contentSha256: string | undefined;
  onSigned: () => void;
  onNewWarning: () => void;
  onClose: () => void;
}

/** Takes the PIN and signs. A first PIN is set, or an expired certificate renewed, on the way. */
export function SignSheet({ title, message, onClose, ...props }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const query = usePinState();
  const sign = useAction(
    async (pin: string) => {
      const certificate = query.data?.certificate;
      if (!certificate) await api(setPin, { body: { pin } });
      if (certificate?.state === 'expired') await api(renewCertificate, { body: { pin } });
      const body = { pin, contentSha256: props.contentSha256 };
      await api(signDocument, { params: { id: props.documentId }, body });
    },
    { quiet: true, onSuccess: props.onSigned },
  );
  const pad = { busy: sign.isPending, error: sign.error };
  const submit = (pin: string): void =>
    sign.mutate(pin, {
      onError: error => isProblem(error, 'warnings_unjustified') && props.onNewWarning(),
    });
  const openSettings = (): void => {
    onClose();
    router.push('/pin');
  };

  return (
    <Sheet visible secret title={title} unsaved={sign.isPending} onClose={onClose}>
      <Text variant="small" muted center>
        {message}
      </Text>
      <Loaded query={query}>
        {state => {
          if (!state.certificate) return <ChoosePin {...pad} onChosen={submit} />;
          if (state.certificate.state === 'revoked') {
            return (
              <Notice tone="bad" message={say(wordingOf('certificate_revoked'))}>
                <Button label={t('signing.pin.reset')} onPress={openSettings} />
              </Notice>
            );
          }
          return (
            <>
              {state.certificate.state === 'expired' && (
                <Notice tone="caution" message={t('signing.pin.renewNotice')} />
              )}
              <EnterPin {...pad} state={state} prompt={t('signing.pin.enter')} onPin={submit} />
              <Button
                small
                variant="plain"
                label={t('signing.pin.forgot')}
                onPress={openSettings}
              />
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
