import { getLedgerKey, type Receipt } from '@notary/core/contract/integrity';
import { receiptFault } from '@notary/core/proofs/receipt';
import { useMemo, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Card, Fact, Loaded, Notice, Section } from '@/components';
import { useT } from '@/lang';

interface Props {
  receipt: Receipt;
  /** Of the file in hand. */
  sha256: string;
}

export function ReceiptSection({ receipt, sha256 }: Props): ReactNode {
  const t = useT();
  const key = useEndpoint(getLedgerKey);
  const { entry, position, checkpoint } = receipt;
  return (
    <Section icon="receipt-outline" title={t('verify.ledger')}>
      <Loaded query={key}>
        {({ publicKey }) => (
          <ReceiptVerdict receipt={receipt} sha256={sha256} publicKey={publicKey} />
        )}
      </Loaded>
      <Card>
        <Fact
          label={t('verify.entry')}
          value={t('verify.entryOf', { position: position + 1, size: checkpoint.size })}
        />
        <Fact mono label={t('verify.fingerprint')} value={entry.documentSha256} />
        <Fact mono label={t('verify.ledgerRoot')} value={checkpoint.rootHash} />
      </Card>
    </Section>
  );
}

function ReceiptVerdict({ receipt, sha256, publicKey }: Props & { publicKey: string }): ReactNode {
  const t = useT();
  const fault = useMemo(
    () => receiptFault(receipt, sha256, publicKey),
    [receipt, sha256, publicKey],
  );
  return fault ? (
    <Notice
      tone="bad"
      title={t('verify.receiptFailed')}
      message={t(`verify.receiptFault.${fault}`)}
    />
  ) : (
    <Notice tone="good" title={t('verify.inLedger')} message={t('verify.inLedgerDetail')} />
  );
}
