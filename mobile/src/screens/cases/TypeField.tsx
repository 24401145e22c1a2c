import { CaseType } from '@notary/core/model';
import type { ReactNode } from 'react';
import { Column, Select, Text } from '@/components';
import { useT } from '@/lang';

interface Props {
  value: CaseType;
  onChange: (type: CaseType) => void;
}

export function TypeField({ value, onChange }: Props): ReactNode {
  const t = useT();
  const options = CaseType.options.map(type => ({
    value: type,
    label: t(`model.caseType.${type}`),
  }));
  return (
    <Column>
      <Select label={t('cases.type')} options={options} value={value} onChange={onChange} />
      <Text variant="small" muted>
        {t(`cases.request.typeHint.${value}`)}
      </Text>
    </Column>
  );
}
