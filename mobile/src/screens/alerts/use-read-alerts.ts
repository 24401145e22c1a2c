import { getUnreadAlerts, markAlertsRead } from '@notary/core/contract/alerts';
import { useEffect } from 'react';
import { useCommand, useEndpoint } from '@/api';

/** Marks a case's alerts as read while it is on screen, however the person came to it. */
export function useReadAlerts(caseId: string): void {
  const { data } = useEndpoint(getUnreadAlerts);
  const { mutate } = useCommand(markAlertsRead, { quiet: true });
  const unreadId = data?.newest.find(alert => alert.caseId === caseId)?.id;
  useEffect(() => {
    if (unreadId) mutate({ body: { caseId } });
  }, [caseId, mutate, unreadId]);
}
