import { isCertification } from '@notary/core/cases/transactions';
import type { CaseView } from '@notary/core/contract/case-view';
import { setComplexity, type Checklist } from '@notary/core/contract/drafting';
import { formatMoney } from '@notary/core/formats/numbers';
import { WORKING_DAYS } from '@notary/core/law/figures';
import { formatDay } from '@notary/core/time';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Card, Checkbox, Fact } from '@/components';
import { useT } from '@/lang';
import { offerOf } from '@/screens/cases/offers';

export function FeeAndDeadline({
  checklist,
  view,
}: {
  checklist: Checklist;
  view: CaseView;
}): ReactNode {
  const t = useT();
  const { feeVnd, dueOn, retentionYears: years } = checklist;
  const mark = useCommand(setComplexity);
  const kept = years
    ? t('drafting.checklist.years', { count: years })
    : t('drafting.checklist.notKept');
  return (
    <>
      <Card>
        <Fact
          label={t('drafting.checklist.fee')}
          value={feeVnd === null ? t('drafting.checklist.feeUnknown') : formatMoney(feeVnd)}
        />
        <Fact
          label={t('drafting.checklist.due')}
          value={dueOn && formatDay(dueOn)}
          tone={view.overdue ? 'bad' : undefined}
        />
        <Fact label={t('drafting.checklist.retention')} value={years === null ? null : kept} />
      </Card>
      {!isCertification(view.type) && (
        <Checkbox
          label={t('drafting.checklist.complex')}
          detail={t('drafting.checklist.complexHint', WORKING_DAYS)}
          value={checklist.complex}
          disabled={mark.isPending || !offerOf(view, 'editFields')}
          onChange={complex => mark.mutate({ params: { id: view.id }, body: { complex } })}
        />
      )}
    </>
  );
}
