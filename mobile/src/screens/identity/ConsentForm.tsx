import { EKYC_CONSENT_VERSION, giveConsent } from '@notary/core/contract/identity';
import { EKYC_CONSENT_TEXTS } from '@notary/core/identity/consent';
import { wordingOf } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Card, Checkbox, Fact, ProblemNotice, Text } from '@/components';
import { useT, useWording } from '@/lang';

/** Never ticked beforehand (Personal Data Law 91/2025). `onGiven` runs once the server has the record. */
export function ConsentForm({ onGiven }: { onGiven?: () => void }): ReactNode {
  const t = useT();
  const say = useWording();
  const [agreed, setAgreed] = useState(false);
  const [reminded, setReminded] = useState(false);
  const give = useCommand(giveConsent, { quiet: true, onSuccess: onGiven });
  const submit = (): void =>
    agreed
      ? give.mutate({ body: { purpose: 'ekyc', version: EKYC_CONSENT_VERSION } })
      : setReminded(true);
  return (
    <>
      <Card>
        {EKYC_CONSENT_TEXTS[EKYC_CONSENT_VERSION].map(({ title, text }) => (
          <Fact key={title.en} label={say(title)}>
            <Text variant="small">{say(text)}</Text>
          </Fact>
        ))}
      </Card>
      <Checkbox
        label={t('identity.consent.agree')}
        value={agreed}
        onChange={setAgreed}
        error={reminded && !agreed ? say(wordingOf('tick_required')) : undefined}
      />
      <ProblemNotice error={give.error} />
      <Button label={t('common.continue')} needsConnection busy={give.isPending} onPress={submit} />
    </>
  );
}
