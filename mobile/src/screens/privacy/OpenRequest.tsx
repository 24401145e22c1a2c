import { withdrawDeletion, type OwnDeletionRequest } from '@notary/core/contract/privacy';
import { useEffect, type ReactNode } from 'react';
import { useAction, useCommand } from '@/api';
import { Button, Fact, Text, toast } from '@/components';
import { shareFile } from '@/device/share';
import { useT } from '@/lang';
import { DeletionResult } from './DeletionResult';
import { useLastReceipt } from './last-receipt';

export function OpenRequest({ request }: { request: OwnDeletionRequest }): ReactNode {
  const t = useT();
  const { id, receiptCode } = request;
  useEffect(() => useLastReceipt.setState({ code: receiptCode }), [receiptCode]);
  const withdraw = useCommand(withdrawDeletion, {
    onSuccess: () => toast(t('privacy.deletion.withdrawn')),
  });
  const save = useAction(() => {
    const text = `${t('privacy.receipt.code')}: ${receiptCode}\n${t('privacy.receipt.keep')}\n`;
    const bytes = new TextEncoder().encode(text);
    return shareFile({ bytes, fileName: 'ma-bien-nhan.txt', contentType: 'text/plain' });
  });
  return (
    <>
      <DeletionResult receipt={request}>
        <Fact label={t('privacy.receipt.code')} value={receiptCode} mono />
        <Text variant="small" muted>
          {t('privacy.receipt.keep')}
        </Text>
      </DeletionResult>
      <Button
        icon="share-outline"
        label={t('privacy.receipt.save')}
        onPress={() => save.mutate()}
      />
      <Button
        variant="secondary"
        label={t('privacy.deletion.withdraw')}
        needsConnection
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate({ params: { id } })}
      />
    </>
  );
}
