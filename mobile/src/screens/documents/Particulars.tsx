import type { CaseView, Document } from '@notary/core/contract/case-view';
import { formatMoney } from '@notary/core/formats/numbers';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Card, Fact, Section } from '@/components';
import { useT } from '@/lang';

export function Particulars({ view, document }: { view: CaseView; document: Document }): ReactNode {
  const t = useT();
  const { notarizedAt, feeVnd } = view;
  return (
    <Section icon="information-circle-outline" title={t('signing.particulars')}>
      <Card>
        {document.final && notarizedAt && (
          <>
            <Fact label={t('signing.document.registryNumber')} value={view.registryNumber} />
            <Fact label={t('signing.document.bookNumber')} value={view.bookNumber} />
            <Fact
              label={t('signing.document.sealedAt')}
              value={formatInstant(new Date(notarizedAt))}
            />
          </>
        )}
        <Fact label={t('signing.office')} value={view.office.name} />
        <Fact label={t('signing.notary')} value={view.notaryName} />
        <Fact label={t('signing.fee')} value={feeVnd === null ? null : formatMoney(feeVnd)} />
        <Fact label={t('signing.pages')} value={document.pageCount} />
      </Card>
    </Section>
  );
}
