import { getCase, type CaseView } from '@notary/core/contract/case-view';
import { getDocument } from '@notary/core/contract/signing';
import { SECOND } from '@notary/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useEndpoint } from '@/api';
import { suggestReply } from '@/api/reads';

/** The case that the route names. It is reread for as long as someone else may move it. */
export function useCaseView(): UseQueryResult<CaseView> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(
    getCase,
    { params: { id } },
    { refetchInterval: view => (view?.nextActor && view.status !== 'draft' ? 4 * SECOND : false) },
  );
  // The download of its document can then start at the tap.
  const document = query.data?.document;
  useEffect(() => {
    if (document) suggestReply(getDocument, { params: { id: document.id } }, document);
  }, [document]);
  return query;
}
