import { getCase, type CaseView } from '@notary/core/contract/case-view';
import { SECOND } from '@notary/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEndpoint } from '@/api';

/** The case that the route names. It is reread for as long as someone else may move it. */
export function useCaseView(): UseQueryResult<CaseView> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useEndpoint(
    getCase,
    { params: { id } },
    { refetchInterval: view => (view?.nextActor && view.status !== 'draft' ? 4 * SECOND : false) },
  );
}
