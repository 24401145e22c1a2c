import type { SignatureReport, VerificationReport } from '@notary/core/contract/integrity';
import { FINDINGS } from '@notary/core/proofs/findings';
import { formatInstant } from '@notary/core/time';
import { Fragment, type ReactNode } from 'react';
import { Card, Column, Divider, Notice, StatusPill, Text, WithState } from '@/components';
import { useT, useWording } from '@/lang';

const VERDICT_TONES = { valid: 'good', invalid: 'bad', indeterminate: 'caution' } as const;
const STANDING_TONES = { sound: 'good', broken: 'bad', untrusted: 'caution' } as const;

export function SignatureList({ report }: { report: VerificationReport }): ReactNode {
  const t = useT();
  const say = useWording();
  const { verdict, signatures, timestamps, findings } = report;
  const reasons = [...new Set(findings.map(({ code }) => say(FINDINGS[code])))];
  return (
    <>
      <Notice
        tone={VERDICT_TONES[verdict]}
        title={t(`verify.verdict.${verdict}`)}
        message={verdict === 'valid' ? t('verify.validDetail') : reasons.join('\n')}
      />
      <Card>
        {[...signatures, ...timestamps].map((signature, index) => (
          <Fragment key={signature.slot}>
            {index > 0 && <Divider />}
            <SignatureRow signature={signature} isTimestamp={index >= signatures.length} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function SignatureRow({
  signature,
  isTimestamp,
}: {
  signature: SignatureReport;
  isTimestamp: boolean;
}): ReactNode {
  const t = useT();
  const { slot, signer, issuer, certSerial, signedAt, intact, trusted } = signature;
  const role = isTimestamp ? 'timestamp' : slot === 'notary' || slot === 'seal' ? slot : 'party';
  const standing = !intact ? 'broken' : trusted ? 'sound' : 'untrusted';
  const details = [
    issuer && t('verify.issuedBy', { issuer }),
    certSerial && t('verify.certificate', { serial: certSerial }),
  ];
  return (
    <Column gap="xs">
      <WithState
        state={
          <StatusPill
            small
            tone={STANDING_TONES[standing]}
            label={t(`verify.standing.${standing}`)}
          />
        }
      >
        <Text variant="label">{t(`verify.slot.${role}`)}</Text>
        <Text variant="value">{signer ?? '—'}</Text>
      </WithState>
      {signedAt ? <Text variant="small">{formatInstant(new Date(signedAt))}</Text> : null}
      <Text variant="label" selectable>
        {details.filter(Boolean).join('\n')}
      </Text>
    </Column>
  );
}
