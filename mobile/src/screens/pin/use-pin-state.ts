import { getPinState, type PinState } from '@notary/core/contract/signing';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpoint } from '@/api';

/** Never from the device's cache: another device may have used a try, or set the PIN. */
export function usePinState(): UseQueryResult<PinState> {
  return useEndpoint(getPinState, {}, { persist: false });
}
