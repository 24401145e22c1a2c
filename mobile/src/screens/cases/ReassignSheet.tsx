import type { CaseView } from '@notary/core/contract/case-view';
import { reassignCase } from '@notary/core/contract/cases';
import { listStaff } from '@notary/core/contract/offices';
import { useState, type ReactNode } from 'react';
import { useCommand, useEndpoint } from '@/api';
import { Button, Checkbox, Loaded, ProblemNotice, Select, Sheet } from '@/components';
import { useT } from '@/lang';

export function ReassignSheet({
  view,
  onClose,
}: {
  view: CaseView;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const staff = useEndpoint(listStaff);
  const [clerkId, setClerkId] = useState(view.assignedClerk ?? '');
  const [recall, setRecall] = useState(false);
  const reassign = useCommand(reassignCase, { quiet: true, onSuccess: onClose });
  const { id, revision } = view;
  return (
    <Sheet visible title={t('cases.action.reassign')} onClose={onClose}>
      <Loaded query={staff}>
        {members => (
          <Select
            label={t('cases.detail.clerk')}
            placeholder={t('cases.party.noCapacity')}
            options={members
              .filter(member => member.role !== 'manager')
              .map(member => ({
                value: member.id,
                label: `${member.fullName} · ${t('staff.openCases', { count: member.openCases })}`,
              }))}
            value={clerkId}
            onChange={setClerkId}
          />
        )}
      </Loaded>
      {view.status === 'awaiting_signatures' && (
        <Checkbox
          label={t('cases.action.recall')}
          detail={t('cases.action.recallHint')}
          value={recall}
          onChange={setRecall}
        />
      )}
      <ProblemNotice error={reassign.error} />
      <Button
        label={t('common.save')}
        disabled={clerkId === ''}
        busy={reassign.isPending}
        onPress={() => reassign.mutate({ params: { id }, body: { revision, clerkId, recall } })}
      />
    </Sheet>
  );
}
