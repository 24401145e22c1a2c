import type { RiskReport } from '@notary/core/contract/risk';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Card, Fact, MaskedId, Section, Text } from '@/components';
import { useT } from '@/lang';

export function SearchedSection({ check }: { check: NonNullable<RiskReport['check']> }): ReactNode {
  const t = useT();
  const { people, assets, pageCount, terms } = check.searched;
  const others = terms.partyIds.map(idNumber => ({ idNumber, fullName: null }));
  return (
    <Section icon="search-outline" title={t('risk.searched')}>
      <Card>
        {[...people, ...others].map(({ idNumber, fullName }, index) => (
          <Fact key={index} label={fullName ?? t('common.idNumber')}>
            <MaskedId value={idNumber} />
          </Fact>
        ))}
        <Fact label={t('risk.assets')} value={[...assets, ...terms.assetIds].join('\n')} />
        {terms.keywords.length > 0 && (
          <Fact label={t('risk.keywords')} value={terms.keywords.join(', ')} />
        )}
        <Fact label={t('risk.pages')} value={String(pageCount)} />
        <Fact label={t('risk.when')} value={formatInstant(new Date(check.at))} />
        <Fact label={t('risk.where')}>
          <Text variant="small">{t('risk.whereValue')}</Text>
        </Fact>
      </Card>
    </Section>
  );
}
