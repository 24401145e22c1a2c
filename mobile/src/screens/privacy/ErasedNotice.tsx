import { checkDeletionReceipt } from '@notary/core/contract/privacy';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Fact, Notice } from '@/components';
import { useT } from '@/lang';
import { useLastReceipt } from './last-receipt';

export function ErasedNotice(): ReactNode {
  const t = useT();
  const { code } = useLastReceipt();
  const options = { enabled: code !== '', persist: false } as const;
  const { data } = useEndpoint(checkDeletionReceipt, { body: { code } }, options);
  if (data?.status !== 'done') return null;
  return (
    <Notice
      tone="good"
      title={t('privacy.deletion.headline.done')}
      message={t('privacy.deletion.doneNote')}
    >
      <Fact label={t('privacy.receipt.code')} value={code} mono />
    </Notice>
  );
}
