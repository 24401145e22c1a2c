import { getEkycStanding, type EkycStanding } from '@notary/core/contract/identity';
import { wordingOf } from '@notary/core/problem';
import type { Wording } from '@notary/core/wording';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpoint } from '@/api';

export function useEkycStanding(): UseQueryResult<EkycStanding> {
  return useEndpoint(getEkycStanding, {}, { persist: false });
}

/** Why no selfie can be tried now, for a button's `closed`. */
export function attemptsRefusal(standing: EkycStanding | undefined): Wording | null {
  return standing?.attemptsLeft === 0 ? wordingOf('ekyc_attempts_used') : null;
}
