import type { PublicDeed } from '@notary/core/contract/integrity';
import { formatCheckCode, parseCheckCode } from '@notary/core/proofs/check-code';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ProblemNotice, Sheet, SheetOption } from '@/components';
import { shareFile } from '@/device/share';
import { useT } from '@/lang';
import { useDeedFacts } from './deed-facts';

interface Props {
  visible: boolean;
  code: string;
  deed: PublicDeed;
  onClose: () => void;
}

export function ShareResultSheet({ visible, code, deed, onClose }: Props): ReactNode {
  const t = useT();
  const { record, maker, corrections } = useDeedFacts(deed);
  const share = useMutation({ mutationFn: shareFile, networkMode: 'always', onSuccess: onClose });
  const send = (text: string, extension: string, contentType: string): void =>
    share.mutate({
      bytes: new TextEncoder().encode(text),
      fileName: `${deed.registryNumber.replaceAll('/', '-')}.${extension}`,
      contentType,
    });
  const summary = [
    ...(deed.specimen ? [t('verify.specimen')] : []),
    ...[...record, ...maker].map(({ label, value }) => `${label}: ${value}`),
    ...corrections.map(correction => `${t('verify.correctedBy')}: ${correction}`),
    `${t('verify.fingerprint')}: ${deed.receipt.entry.documentSha256}`,
    `${t('verify.code')}: ${formatCheckCode(parseCheckCode(code) ?? code)}`,
  ];

  return (
    <Sheet visible={visible} title={t('common.share')} onClose={onClose}>
      <SheetOption
        icon="document-text-outline"
        label={t('verify.shareResult')}
        detail={t('verify.shareResultDetail')}
        onPress={() => send(`${summary.join('\n')}\n`, 'txt', 'text/plain')}
      />
      <SheetOption
        icon="receipt-outline"
        label={t('verify.shareReceipt')}
        detail={t('verify.shareReceiptDetail')}
        onPress={() => send(JSON.stringify(deed.receipt, null, 2), 'json', 'application/json')}
      />
      <ProblemNotice error={share.error} />
    </Sheet>
  );
}
