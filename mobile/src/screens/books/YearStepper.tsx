import type { ReactNode } from 'react';
import { RoundButton, Row, Text } from '@/components';
import { useT } from '@/lang';

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactNode {
  const t = useT();
  return (
    <Row spread>
      <RoundButton
        icon="chevron-back"
        label={t('drafting.books.earlierYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="section">{year}</Text>
      <RoundButton
        icon="chevron-forward"
        label={t('drafting.books.laterYear')}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}
