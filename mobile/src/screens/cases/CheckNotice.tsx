import type { CheckOutcome } from '@notary/core/contract/identity';
import { MISMATCH_WORDING } from '@notary/core/identity/mismatch';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { useT, useWording } from '@/lang';

/** Why a population check did not pass. Nothing for one that did. */
export function CheckNotice({ outcome }: { outcome: CheckOutcome | undefined }): ReactNode {
  const t = useT();
  const say = useWording();
  if (outcome?.result === 'unavailable')
    return <Notice tone="caution" message={t('cases.party.unavailable')} />;
  return outcome?.reason ? (
    <Notice tone="bad" message={say(MISMATCH_WORDING[outcome.reason])} />
  ) : null;
}
