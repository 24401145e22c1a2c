import { getReceipt, verifyDocument } from '@notary/core/contract/integrity';
import { isProblem } from '@notary/core/problem';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Loaded, Notice, ProblemNotice, Section } from '@/components';
import { useT } from '@/lang';
import { ReceiptSection } from './ReceiptSection';
import { SignatureList } from './SignatureList';

interface Props {
  documentId: string;
  /** Of the bytes on this device. */
  sha256: string;
}

/** The server's report on a final document's signatures, and its receipt as checked on this device. */
export function SecurityTab({ documentId, sha256 }: Props): ReactNode {
  const t = useT();
  const params = { id: documentId };
  const report = useEndpoint(verifyDocument, { params });
  const receipt = useEndpoint(getReceipt, { params });
  // An earlier good report must not hide damage that the server has found since.
  const damage = [report.error, receipt.error].find(error => isProblem(error, 'integrity_failed'));
  if (damage) return <ProblemNotice error={damage} />;

  const isNeverFetched = !report.data && isProblem(report.error, 'offline');
  return (
    <>
      <Section icon="create-outline" title={t('verify.signatures')}>
        {isNeverFetched ? (
          <Notice tone="neutral" icon="cloud-offline" message={t('verify.reportNeedsConnection')} />
        ) : (
          <Loaded query={report}>{data => <SignatureList report={data} />}</Loaded>
        )}
      </Section>
      <Loaded query={receipt}>{data => <ReceiptSection receipt={data} sha256={sha256} />}</Loaded>
    </>
  );
}
