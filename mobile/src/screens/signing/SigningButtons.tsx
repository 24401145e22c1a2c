import type { CaseView, Document } from '@notary/core/contract/case-view';
import { RejectionInput, rejectDocument } from '@notary/core/contract/signing';
import { unsignedParties } from '@notary/core/signing/round';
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
  const mayWitness = offerOf(view, 'witness')?.closed === null;
  const witnessFirst =
    mayWitness && view.nextActor === 'notary' && unsignedParties(view.signatures).length > 0;
  const startWitnessing = (): void => router.push(`/cases/${view.id}/witness`);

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
      {witnessFirst && (
        <Button
          label={t('signing.witness.start')}
          icon="people-outline"
          onPress={startWitnessing}
        />
      )}
      {seal && !witnessFirst && (
        <Button
          label={t('signing.seal')}
          icon="ribbon-outline"
          needsConnection
          closed={seal.closed?.reason}
          onPress={onSign}
        />
      )}
      <Row align="flex-start">
        {mayWitness && !witnessFirst && (
          <Column grow>
            <Button
              small
              variant="secondary"
              label={t('signing.witness.start')}
              onPress={startWitnessing}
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
