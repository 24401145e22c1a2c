import type { CaseSummary } from '@notary/core/contract/case-view';
import type { CaseType } from '@notary/core/model';
import type { IconName } from '@/components';
import type { TextKey } from '@/lang';

export const TYPE_ICONS: Record<CaseType, IconName> = {
  contract: 'document-text-outline',
  declaration: 'reader-outline',
  copy_certification: 'copy-outline',
  signature_certification: 'create-outline',
};

/** A contract goes by its type until the clerk has named its transaction. */
export function caseTitle({
  type,
  transaction,
}: Pick<CaseSummary, 'type' | 'transaction'>): TextKey {
  return transaction ? `model.transaction.${transaction}` : `model.caseType.${type}`;
}
