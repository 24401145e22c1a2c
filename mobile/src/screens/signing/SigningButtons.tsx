import type { CaseView, Document } from '@notary/core/contract/case-view';
import { RejectionInput, rejectDocument } from '@notary/core/contract/signing';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Column, ReasonSheet, Row, toast } from '@/components';
import { useT } from '@/lang';
import { goBack } from '@/navigation/go';
import { offerOf } from '../cases/offers';
import { hasSigned } from './has-signed';

interface Props {
  view: CaseView;
  document: Document;
  /** Whether the reader has reached the last page. */
  read: boolean;
  onSign: () => void;
}

export function SigningButtons({ view, document, read, onSign }: Props): ReactNode {
  const t = useT();
  const [rejecting, setRejecting] = useState(false);
  const reject = useCommand(rejectDocument, { quiet: true });
  const sign = offerOf(view, 'sign');
  const signed = hasSigned(view);
  const rejectLabel = t(signed ? 'signing.withdraw' : 'signing.reject');
  const seal = offerOf(view, 'seal');
  const witness = offerOf(view, 'witness');

  async function confirmRejection(reason: string): Promise<void> {
    await reject.mutateAsync({ params: { id: document.id }, body: { reason } });
    toast(t('signing.rejected'), 'caution');
    router.dismissTo(`/cases/${view.id}`);
  }

  return (
    <>
      {signed && <Button label={t('common.done')} onPress={goBack} />}
      {sign && !signed && (
        <Button
          label={t('signing.sign')}
          icon="create-outline"
          needsConnection
          closed={sign.closed?.reason ?? (read ? null : t('signing.readFirst'))}
          onPress={onSign}
        />
      )}
      {seal && (
        <Button
          label={t('signing.seal')}
          icon="ribbon-outline"
          needsConnection
          closed={seal.closed?.reason}
          onPress={onSign}
        />
      )}
      <Row align="flex-start">
        {witness && !witness.closed && (
          <Column grow>
            <Button
              small
              variant="secondary"
              label={t('signing.witness.start')}
              onPress={() => router.push(`/cases/${view.id}/witness`)}
            />
          </Column>
        )}
        <Column grow>
          <Button small variant="plain" label={rejectLabel} onPress={() => setRejecting(true)} />
        </Column>
      </Row>
      <ReasonSheet
        visible={rejecting}
        destructive
        needsConnection
        title={t('signing.rejectTitle')}
        message={t('signing.rejectMessage')}
        label={t('common.reason')}
        confirmLabel={rejectLabel}
        schema={RejectionInput.shape.reason}
        onConfirm={confirmRejection}
        onClose={() => setRejecting(false)}
      />
    </>
  );
}
