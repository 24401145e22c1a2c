import type { CardSide } from '@notary/core/contract/identity';
import type { Wording } from '@notary/core/wording';

/** For the `{side}` of a refusal. */
export const SIDE_NAMES: Record<CardSide, Wording> = {
  id_front: { vi: 'mặt trước', en: 'front' },
  id_back: { vi: 'mặt sau', en: 'back' },
};
