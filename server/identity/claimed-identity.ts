import type { CardValues, ClaimedDetails } from '@notary/core/contract/identity';
import type { Identity } from '@notary/core/contract/user';
import { Problem } from '@notary/core/problem';
import { vietnamDay } from '@notary/core/time';
import type { Context } from '../platform/context';
import { hasExpired } from './compare-card';

/** The confirmed details, with whatever else the card says. */
export function claimedIdentity(
  ctx: Context,
  { idNumber, fullName, dateOfBirth, address }: ClaimedDetails,
  card?: Partial<CardValues>,
): Identity {
  const today = vietnamDay(ctx.clock.now());
  if (dateOfBirth >= today) throw new Problem('birth_date_invalid');
  if (hasExpired(card?.expiresOn ?? null, today)) throw new Problem('card_expired');
  return {
    idNumber,
    fullName,
    dateOfBirth,
    sex: card?.sex ?? null,
    address: address || (card?.address ?? null),
    issuedOn: card?.issuedOn ?? null,
    expiresOn: card?.expiresOn ?? null,
  };
}
