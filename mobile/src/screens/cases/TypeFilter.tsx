import { CaseType } from '@notary/core/model';
import type { ReactNode } from 'react';
import { Select } from '@/components';
import { useT } from '@/lang';

export type TypeChoice = CaseType | 'all';

interface Props {
  value: TypeChoice;
  onChange: (value: TypeChoice) => void;
}

export function TypeFilter({ value, onChange }: Props): ReactNode {
  const t = useT();
  const options: { value: TypeChoice; label: string }[] = [
    { value: 'all', label: t('cases.queue.allTypes') },
    ...CaseType.options.map(type => ({ value: type, label: t(`model.caseType.${type}`) })),
  ];
  return (
    <Select compact label={t('cases.type')} options={options} value={value} onChange={onChange} />
  );
}
