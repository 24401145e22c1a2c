import { getCase } from '@notary/core/contract/case-view';
import { getRiskReport } from '@notary/core/contract/risk';
import { needsJustification } from '@notary/core/risk/assess-risk';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Column, Loaded } from '@/components';
import { space } from '@/theme';
import { WarningCard } from './WarningCard';

interface Props {
  caseId: string;
  /** Only the high warnings that still stop the case. */
  onlyUnanswered?: boolean;
}

/** A case's warnings for its staff, each with its justification or the way to give one. */
export function CaseWarnings({ caseId, onlyUnanswered }: Props): ReactNode {
  const params = { id: caseId };
  const report = useEndpoint(getRiskReport, { params });
  const actions = useEndpoint(getCase, { params }).data?.actions ?? [];
  const mayJustify = actions.some(({ action }) => action === 'justify');
  return (
    <Loaded query={report}>
      {({ warnings }) => {
        const shown = onlyUnanswered ? warnings.filter(needsJustification) : warnings;
        if (shown.length === 0) return null;
        return (
          <Column gap={space.md}>
            {shown.map(warning => (
              <WarningCard key={warning.id} warning={warning} mayJustify={mayJustify} />
            ))}
          </Column>
        );
      }}
    </Loaded>
  );
}
