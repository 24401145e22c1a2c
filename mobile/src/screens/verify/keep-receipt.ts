import { getLedgerKey, getReceipt } from '@notary/core/contract/integrity';
import { useEndpoint } from '@/api';

/** Saves a final document's receipt as soon as it is opened, so that it can be checked offline. */
export function useKeepReceipt(documentId: string, isFinal: boolean): void {
  useEndpoint(getReceipt, { params: { id: documentId } }, { enabled: isFinal });
  useEndpoint(getLedgerKey, {}, { enabled: isFinal });
}
