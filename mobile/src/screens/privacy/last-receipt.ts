import { create } from 'zustand';

/**
 * The code of the open request that was last on screen. Erasure signs its owner out, and this lets
 * the sign-in screen say why. It is in memory only, so nothing of the account stays on the device.
 */
export const useLastReceipt = create<{ code: string }>(() => ({ code: '' }));
